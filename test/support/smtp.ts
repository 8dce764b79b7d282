import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '@/server/messaging/smtp';

/**
 * An SMTP server on loopback. It keeps each mail, then waits for `beforeReply` before it tells the sender so. While
 * `down`, it turns every caller away.
 */
export async function startSmtp() {
  const smtp = { received: [], down: false, turnedAway: 0, beforeReply: () => undefined };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, done) {
      if (!smtp.down) return done();
      smtp.turnedAway++;
      done(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    async onData(stream, _, done) {
      // A sender that is killed can leave a mail half sent.
      const mail = await simpleParser(stream).catch(() => undefined);
      if (!mail) return;
      smtp.received.push(mail);
      await smtp.beforeReply();
      done();
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const settings = { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'office@example.com' };
  return Object.assign(smtp, {
    settings,
    mailer: smtpMailer(settings),
    to: ({ user }) => smtp.received.filter(({ to }) => to.text === user.email),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
