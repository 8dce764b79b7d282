import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on this machine. It keeps each mail, then waits for `beforeReply` before it tells the sender so. */
export async function startSmtp() {
  const smtp = { received: [], beforeReply: () => undefined };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _, done) {
      smtp.received.push(await simpleParser(stream));
      await smtp.beforeReply();
      done();
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: ({ user }) => smtp.received.filter(({ to }) => to.text === user.email),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
