import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** `phone` is in E.164 form. */
export type SmsMessage = { phone: string; recipient: string; text: string; code: string };

export type SmtpSink = {
  url: string;
  /** A message is available as soon as the request for its code has resolved. */
  getLatestMessage: (phone: string) => SmsMessage | null;
  stop: () => Promise<void>;
};

type SmtpSinkOptions = { port?: number; onMessage?: (message: SmsMessage) => void };

/** Stands in for the email-to-SMS gateway, on the loopback interface. */
export const startSmtpSink = async ({ port = 0, onMessage }: SmtpSinkOptions = {}): Promise<SmtpSink> => {
  const latestMessages = new Map<string, SmsMessage>();

  const recordMessage = (recipient: string, text: string): void => {
    const phone = `+${recipient.split('@')[0]}`;
    const message = { phone, recipient, text, code: /\d{6}/.exec(text)?.[0] ?? '' };
    latestMessages.set(phone, message);
    onMessage?.(message);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) recordMessage(address, mail.text?.trim() ?? '');
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  // A sender that is killed resets its connection, which the SMTP server reports as its own error.
  smtpServer.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    getLatestMessage: (phone) => latestMessages.get(phone) ?? null,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
