import { createTransport } from 'nodemailer';
import type { SmsSender } from '../../ports/SmsSender';

// Per SMTP step, and well under the app's 10 s timeout, so that the user is told that the code was not sent.
const STEP_TIMEOUT_MS = 4_000;

type SmtpSettings = { smtpUrl: string; smsGatewayDomain: string; smsFromAddress: string };

/** Sends through an email-to-SMS gateway. Query parameters of `smtpUrl` override the timeouts. */
export const createSmtpSmsSender = ({
  smtpUrl,
  smsGatewayDomain,
  smsFromAddress,
}: SmtpSettings): SmsSender => {
  const url = new URL(smtpUrl);
  for (const timeoutName of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeoutName)) url.searchParams.set(timeoutName, String(STEP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    send: async (phone, text) => {
      await transport.sendMail({ from: smsFromAddress, to: `${phone.slice(1)}@${smsGatewayDomain}`, text });
    },
  };
};
