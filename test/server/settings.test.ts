import { beforeAll, expect, test } from 'vitest';
import { startProduction } from '../support/production';

let company;
beforeAll(async () => {
  company = await startProduction();
  return company.stop;
});

test.concurrent.each([
  ['DATABASE_URL', 'is missing', () => undefined],
  ['DATABASE_URL', 'names no database', ({ settings }) => settings.DATABASE_URL.replace('saoek_test', 'saoek_absent')],
  ['TOKEN_SECRET', 'is too short', () => 'short-secret'],
  ['MEDIA_DIR', 'is a file', () => __filename],
  ['SMTP_URL', 'is a web address', ({ server }) => server.url],
  ['PORT', 'is taken', ({ server }) => new URL(server.url).port],
  ['TRUSTED_PROXIES', 'is no address', () => 'the proxy'],
])('when %s %s, the server stops with one line that names it', async (name, _, valueFor) => {
  const settings = { ...company.settings, [name]: valueFor(company) };
  const server = company.spawnWith(settings);

  expect(await server.listening).toBeUndefined();
  const { code, stderr } = await server.ended;
  expect(code).toBe(1);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(name), '']);
  expect(stderr).not.toContain(settings.TOKEN_SECRET);
});

test('with the right settings it runs until SIGTERM, and then ends cleanly', async () => {
  expect(await company.admin.get('/health')).toEqual({ ok: true });
  expect(await company.server.kill('SIGTERM')).toEqual({ code: 0, stderr: '' });
});
