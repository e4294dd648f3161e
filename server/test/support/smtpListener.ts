import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server that stops when the current test ends. */
export async function startSmtpListener() {
  const listener = {
    url: '',
    /** A rejection quotes the message, as spam filters do. */
    isRejecting: false,
    messages: [] as { recipients: string[]; source: string; code: string }[],
  };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, session, callback) {
      const source = await text(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const code = /code is (\d{6})/.exec(source)?.[1] ?? '';
      listener.messages.push({ recipients, source, code });
      callback(listener.isRejecting ? new Error(`Rejected: "${code} is your code"`) : null);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  listener.url = `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`;
  return listener;
}
