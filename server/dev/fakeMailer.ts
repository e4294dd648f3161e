import type { Mailer } from '../src/auth/mailer.js';
import type { SignInCode } from '../src/auth/signInCodeStore.js';

export interface FakeMailer extends Mailer {
  /** The last code sent to `email`, or to anyone when it is omitted. */
  findLatestCode(email?: string): SignInCode | undefined;
}

export function createFakeMailer(onSend?: (signInCode: SignInCode) => void): FakeMailer {
  const sentCodes: SignInCode[] = [];
  return {
    sendSignInCode(signInCode) {
      sentCodes.push(signInCode);
      onSend?.(signInCode);
      return Promise.resolve();
    },
    findLatestCode: (email) => sentCodes.findLast((sentCode) => !email || sentCode.email === email),
  };
}
