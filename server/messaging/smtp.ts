import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './gateways';

const TIMEOUT_MS = 20_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
