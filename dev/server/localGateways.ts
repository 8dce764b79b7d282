import cors from 'cors';
import { Router } from 'express';
import type { PushMessage } from '@/domain/notifications';
import type { Mail } from '@/server/messaging/gateways';
import type { Dependencies } from '@/server/service';

/** Pages on this machine or its local network. */
const NEARBY = /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+$/;

export interface Sent {
  mail: Mail[];
  sms: { to: string; text: string }[];
  pushes: { token: string; message: PushMessage; fetched: boolean }[];
}

/** Mail, SMS and pushes that go no further than lists in memory, and the routes that read those lists. */
export function localGateways(): {
  sent: Sent;
  gateways: Pick<Dependencies, 'mailer' | 'sms' | 'push' | 'middleware'>;
} {
  const sent: Sent = { mail: [], sms: [], pushes: [] };

  const middleware = Router()
    .use(cors({ origin: NEARBY, maxAge: 7200, exposedHeaders: ['Retry-After'] }))
    .get('/dev/messages', (_req, res) => {
      const mail = sent.mail.map(({ to, subject, text }) => `Mail to ${to}: ${subject}\n\n${text}`);
      const sms = sent.sms.map(({ to, text }) => `SMS to ${to}\n\n${text}`);
      res
        .type('text')
        .send([...mail, ...sms].reverse().join(`\n\n${'-'.repeat(60)}\n`) || 'Nothing has been sent yet.');
    })
    .post('/dev/pushes/:token', (req, res) => {
      const due = sent.pushes.filter(({ token, fetched }) => token === req.params.token && !fetched);
      due.forEach((push) => (push.fetched = true));
      res.json(due.map(({ message }) => message));
    });

  return {
    sent,
    gateways: {
      middleware,
      mailer: { send: async (mail) => void sent.mail.push(mail) },
      sms: { send: async (message) => void sent.sms.push(message) },
      push: { send: async (token, message) => void sent.pushes.push({ token, message, fetched: false }) },
    },
  };
}
