// Exports the iOS and Android bundles, and checks by their source maps that they hold only what should ship.
import assert from 'node:assert/strict';
import { readFile, rm, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { expo, finished } from '@/dev/expo';
import { main } from '@/dev/main';
import { filesIn, temporaryFolder } from '../support/company';

const root = join(__dirname, '../..');

main(async () => {
  const output = await temporaryFolder();
  const args = ['export', '--source-maps', '--no-bytecode', '--output-dir', output];
  await finished(expo(args, root, { SAOEK_SERVER_URL: 'https://saoek.example.com' }));
  for (const platform of ['ios', 'android']) {
    const map = (await filesIn(join(output, '_expo/static/js', platform))).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(map, 'utf8'));
    const named = (pattern) =>
      sources
        .filter((source) => pattern.test(source))
        .map((source) => parse(source).name)
        .sort();
    assert.deepEqual(named(/\.ttf$/), ['IBMPlexSansThai-Regular', 'IBMPlexSansThai-SemiBold', 'Ionicons']);
    assert.deepEqual(named(/zod\/.*locales\//), ['en']);
    const ours = sources.filter((source) => !source.includes('node_modules')).map((source) => source.replace(root, ''));
    assert(
      ours.includes('/app/sign-in.tsx') && ours.includes('/services/device/phone.ts'),
      `The ${platform} bundle lacks the app`,
    );
    assert.deepEqual(
      ours.filter((source) => /^\/(dev|test|server)\//.test(source)),
      [],
    );
    const { size } = await stat(map.replace(/\.map$/, ''));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of JavaScript, with nothing from dev/, test/ or server/`);
  }
  await rm(output, { recursive: true });
});
