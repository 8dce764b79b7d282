import { expect } from '@playwright/test';
import { asFile } from '../support/browser';
import { pdf } from '../support/samples';
import { opened, test } from './fixtures';

test('check 7: a downloaded receipt opens offline, also after a reload', async ({ house, open }) => {
  const [customer, staff] = await Promise.all([open(house.customer), open(house.staff)]);
  const receipt = pdf(700_000);
  await staff.tap('Documents');
  await staff.tap('+ Upload');
  await staff.attach('Choose files', [asFile('งวด 1.pdf', receipt), asFile('huge.pdf', pdf(25 * 2 ** 20 + 1))]);
  await expect(staff.text('huge.pdf: This file is larger than 25 MB')).toBeVisible();
  await staff.radio('Receipt').click();
  await staff.tap('Upload');

  await customer.tap('Documents');
  const opensWhole = async () => expect((await opened(customer, /^งวด 1/)).equals(receipt)).toBe(true);
  await opensWhole();
  customer.goOffline();
  await opensWhole();
  await customer.page.reload();
  await opensWhole();

  await customer.goOnline();
  await staff.tap(/^Details and sharing/);
  await staff.tap('Edit details');
  await staff.field('Document name').fill('งวด 1/2 -> 50%');
  await staff.tap('Save');
  await customer.text('งวด 1/2 -> 50%').waitFor();
  await opensWhole();
  await staff.confirm('Withdraw document');
  await expect(customer.text('No documents yet')).toBeVisible();
});

test('a new revision keeps the name, and leads back to the list', async ({ house, open }) => {
  const first = await house.document({ name: 'Ground floor' });
  const staff = await open(house.staff);
  await staff.tap('Documents');
  await staff.tap(staff.t('documents.more', { name: 'Ground floor' }));
  await staff.tap('Upload a new revision');
  await staff.attach('Choose files', [asFile('scan0042.pdf', pdf())]);
  await staff.tap('Upload');

  await expect(staff.toggle('Keep all offline')).toBeVisible();
  await expect
    .poll(() => house.list('documents'))
    .toMatchObject([{ name: 'Ground floor', replacesId: first.id }, first]);
  await staff.tap('Back');
  await expect(staff.button('+ Update')).toBeVisible();
});
