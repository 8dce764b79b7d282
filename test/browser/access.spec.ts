import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setStage } from '@/dev/screenshots/stage';
import { tours } from '@/dev/screenshots/tours';
import { settled, sizes } from '../support/browser';
import { test } from './fixtures';

test('no screen has a serious accessibility fault or logs an error', async ({ browser }) => {
  test.slow();
  const stage = await setStage(browser, { locale: 'en', viewport: sizes.phone });
  const faults = [];
  async function faultsOn(page) {
    await settled(page);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  }
  async function check({ page }, name) {
    // A toast that is fading has no contrast for a moment, so only a fault that stays counts.
    let found = await faultsOn(page);
    for (let again = 0; again < 2 && found.some(({ id }) => id === 'color-contrast'); again++)
      found = await faultsOn(page);
    faults.push(...found.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 160)}`));
  }
  try {
    for (const tour of Object.values(tours)) await tour(stage, check);
    expect([...faults, ...stage.errors()]).toEqual([]);
  } finally {
    await stage.close();
  }
});
