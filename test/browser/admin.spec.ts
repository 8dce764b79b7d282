import { expect } from '@playwright/test';
import { settled, sizes } from '../support/browser';
import { projectInput } from '../support/company';
import { test } from './fixtures';

test('a schedule being edited follows an acceptance, and shows which line is at fault', async ({ company, open }) => {
  const house = await company.house({ name: 'Canal house' });
  const app = await open(company.admin, { viewport: sizes.tablet });
  await app.tab('Admin');
  await app.tap(/^Canal house/);
  await app.tab('Stages');
  const amounts = app.field('Amount (baht)');
  await amounts.nth(0).fill('1');
  await amounts.nth(3).fill('๓๐๐๐๐๐ บาท');

  await house.accept(1);
  await expect(amounts.nth(0)).toHaveValue('250,000', { timeout: 45_000 });
  await expect(app.button(/^Canal house 25%/)).toBeVisible();

  await app
    .button(/^Checklist/)
    .last()
    .click();
  await app.field('Checklist 1').fill('');
  await app.tap('Add an item');
  await expect(app.field('Checklist 3')).toBeFocused();
  await app.tap('Save');
  await expect(app.text('Required')).toHaveCount(1);
  await app.field('Checklist 1').fill('Keys');
  await app.tap('Save');
  await expect
    .poll(() => house.stage(4))
    .toMatchObject({ amount: '300000.00', checklist: [{ text: 'Keys' }, { text: 'Second item' }] });
});

test('a row that arrives at the top of a list shows there', async ({ company, open }) => {
  for (let count = 0; count < 12; count++) await company.admin.post('/projects', projectInput());
  const app = await open(company.admin, { viewport: sizes.tablet });
  await app.tab('Admin');
  await app
    .button(/^Test house 0%/)
    .first()
    .waitFor();
  await company.admin.post('/projects', { ...projectInput(), name: 'Newest house' });
  await app.button(/^Newest house 0%/).waitFor();
  await settled(app.page);
  await expect(app.button('New project')).toBeInViewport({ ratio: 1 });
});
