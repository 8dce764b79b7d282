import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '@/server/messaging/smtp';

/** An SMTP server on this machine, and the production mailer pointed at it. While `down`, it turns every caller away. */
export async function startMailServer() {
  const state = { received: [], down: false, turnedAway: 0 };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect(_, done) {
      if (!state.down) return done();
      state.turnedAway++;
      done(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    async onData(stream, _, done) {
      state.received.push(await simpleParser(stream));
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(state, {
    mailer: smtpMailer({
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'office@example.com',
    }),
    to: ({ user }) => state.received.filter(({ to }) => to.text === user.email),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
