import { expect } from '@playwright/test';
import { loseReply, onRequests } from '../support/link';
import { photoFiles, test } from './fixtures';

const troubles = {
  '': async () => undefined,
  ', with the app reloaded while it is pending': (app) => app.page.reload(),
  ", with the server's reply lost": async (app) => (app.link.fault = onRequests(/POST .*updates/, loseReply)),
};

for (const [name, trouble] of Object.entries(troubles)) {
  test(`check 5: an update posted offline arrives once, with its photos and a push${name}`, async ({
    company,
    house,
    open,
  }) => {
    const [customer, staff] = await Promise.all([open(house.customer), open(house.staff)]);
    staff.goOffline();
    await staff.tap('+ Update');
    await staff.field('What happened on site?').fill('เทพื้นเสร็จแล้ว');
    await staff.attach('Library', await photoFiles(3, 4000, 3000));
    await staff.text('Photos (3/20)').waitFor();
    await staff.tap('Post update');
    await staff.text('Pending').waitFor();
    await trouble(staff);
    await expect(staff.text('Pending')).toBeVisible();

    await staff.goOnline();
    await expect(customer.text('New site update')).toBeVisible();
    await expect(customer.text('เทพื้นเสร็จแล้ว')).toBeVisible();
    await expect(staff.text(/^(Pending|Uploading)/)).toHaveCount(0);
    const updates = await house.list('updates');
    expect(updates).toHaveLength(1);
    expect(await house.list('photos')).toMatchObject(Array(3).fill({ width: 2048, height: 1536 }));
    expect(company.sent.pushes.filter(({ message }) => message.targetId === updates[0].id)).toHaveLength(1);
  });
}

test('check 6: Roof holds only roof photos, newest first', async ({ house, open }) => {
  for (const [category, day] of [
    ['roof', 2],
    ['structure', 3],
    ['roof', 4],
    ['roof', 1],
  ]) {
    await house.update({ photoIds: [(await house.photo({ category, takenAt: `2026-12-0${day}T03:00:00Z` })).id] });
  }
  const app = await open(house.customer);
  await app.tap('Photos');
  await app.tap(/Roof/);
  const photos = app.page.getByRole('img', { name: /^Photo taken/ });
  await expect
    .poll(() => photos.evaluateAll((all) => all.map((photo) => photo.alt)))
    .toEqual([4, 2, 1].map((day) => `Photo taken ${day} Dec 2026, 10:00`));
  await app.tap(/4 Dec/);
  await app.tap('Next photo');
  await expect(app.text('2 / 3')).toBeVisible();
});
