import type { PushMessage } from '@/domain/notifications';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

// Each `send` rejects when the message has not been handed over, and the job queue tries it again.

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsGateway {
  /** `to` is in E.164. */
  send(message: { to: string; text: string }): Promise<void>;
}

export interface PushSender {
  send(token: string, message: PushMessage): Promise<void>;
}
