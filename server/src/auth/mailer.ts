import { createTransport } from 'nodemailer';
import { getErrorCode } from '../db/errors.js';
import { CODE_LIFETIME_MINUTES, type SignInCode } from './signInCodeStore.js';

/** Per SMTP step. Nodemailer's defaults are minutes, and the app times out after 15 s. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(signInCode: SignInCode): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode({ email, code }) {
      try {
        await transport.sendMail({
          from,
          to: email,
          subject: `${code} is your Trendplate code`,
          text: [
            `Your Trendplate sign-in code is ${code}.`,
            `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
            "If you didn't ask for a code, you can ignore this email.",
          ].join('\n\n'),
        });
      } catch (error) {
        // The original message quotes the SMTP server's reply, which can quote the subject.
        const replyCode =
          error instanceof Error && 'responseCode' in error ? Number(error.responseCode) : 'none';
        throw new Error(`SMTP error ${getErrorCode(error) ?? 'unknown'}, reply code ${replyCode}`);
      }
    },
  };
}
