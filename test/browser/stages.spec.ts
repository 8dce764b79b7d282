import { expect } from '@playwright/test';
import { photoFiles, test } from './fixtures';
import { accept, markReady, report, resolve } from './stageSteps';

test('check 2: ticking, marking ready and accepting stage 1 gives 25%', async ({ house, open }) => {
  await house.staff.post(`/stages/${(await house.stage(1)).id}/start`);
  const [customer, staff] = await Promise.all([open(house.customer), open(house.staff)]);
  await staff.tap(/Current stage/);
  await expect(staff.text('2 checklist items are not ticked yet')).toBeVisible();
  await markReady(staff);
  await customer.tap(/^Ready for your inspection/);
  await accept(customer);
  await expect(customer.text('Accepted')).toBeVisible();
  await customer.tap('Back');
  await expect(customer.text('25%')).toBeVisible();
});

test('check 3: a 5-character defect comment is blocked', async ({ house, open }) => {
  await house.makeReady(2);
  const app = await open(house.customer);
  await app.tap(/^Ready for your inspection/);
  await report(app, 'crack');
  await expect(app.text('At least 10 characters')).toBeVisible();
  expect((await house.stage(2)).status).toBe('ready_for_inspection');
});

test('check 4: a stage in rework cannot be marked ready until its defect is resolved', async ({ house, open }) => {
  await house.reject(2);
  const app = await open(house.staff);
  await app.tap(/^Defects to put right/);
  await expect(app.text('1 defect must be resolved first')).toBeVisible();
  await expect(app.button('Mark ready for inspection')).toBeDisabled();
  await resolve(app, 'The wall is cracked');
  await app.confirm('Mark ready for inspection');
  await expect.poll(() => house.stage(2)).toMatchObject({ status: 'ready_for_inspection' });
});

test('check 9: an issue goes from open to resolved to closed', async ({ house, open }) => {
  const [customer, staff] = await Promise.all([open(house.customer), open(house.staff)]);
  await customer.tap('Issues');
  await customer.tap('+ New issue');
  await customer.field('Title').fill('น้ำรั่วที่ฝ้า');
  await customer.attach('Library', await photoFiles(2));
  await customer.text('Photos (2/10)').waitFor();
  await customer.tap('Send issue');
  await customer.tap(/น้ำรั่วที่ฝ้า/);
  await customer.field('Your reply').fill('Worse after rain');
  await customer.tap('Send reply');
  await expect(customer.field('Your reply')).toHaveValue('');
  await staff.tap('Issues');
  await resolve(staff, /น้ำรั่วที่ฝ้า.*Test customer/);
  await customer.confirm('Close issue');
  await expect(customer.page.getByRole('listitem')).toHaveText([/Open/, /Resolved/, /Closed/]);
  await expect.poll(() => house.list('issues')).toMatchObject([{ status: 'closed' }]);
  const [issue] = await house.list('issues');
  expect(issue.photoIds).toHaveLength(2);
  expect(await house.staff.list(`/issues/${issue.id}/messages`)).toMatchObject([{ text: 'Worse after rain' }]);
});

test('a defect report that loses keeps its text and photo, to go as an ordinary issue', async ({
  company,
  house,
  open,
}) => {
  const partner = await house.add(await company.person('customer', { displayName: 'Partner' }));
  const stage = await house.makeReady(1);
  const app = await open(house.customer);
  app.goOffline();
  await app.tap(/^Ready for your inspection/);
  await app.tap('Note a defect');
  await app.field('What is wrong?').fill('The lintel is sagging');
  await app.attach('Library', await photoFiles(1));
  await app.text('Photos (1/10)').waitFor();
  await app.tap('Send report');
  await partner.post(`/stages/${stage.id}/inspections`, { result: 'accepted', stageVersion: stage.version });
  await app.goOnline();
  await app.text('Accepted').waitFor();
  await app.tap('1 item was not sent');
  await app.tap('Edit');
  await expect(app.text(/^Partner already accepted/).first()).toBeVisible();
  await app.tap('Send as an ordinary issue');
  await expect
    .poll(() => house.list('issues'))
    .toMatchObject([{ description: 'The lintel is sagging', photoIds: [expect.any(String)] }]);
});

test('defects begun and left blank do not block a report, whose result then shows', async ({ house, open }) => {
  await house.makeReady(1);
  const app = await open(house.customer, { viewport: { width: 360, height: 520 } });
  await app.tap(/^Ready for your inspection/);
  await app.tap('Note a defect');
  await app.field('What is wrong?').fill('The wall is cracked');
  await app.tap('Keep inspecting');
  await app.tap('Note a defect');
  await app.tap('Back');
  await app.tap('Report defects (1)');
  await expect(app.field('What is wrong?')).toHaveValue('The wall is cracked');
  await app.tap('Add another defect');
  await app.tap('Send report');

  await expect(app.text('In rework')).toBeInViewport();
  expect(await house.list('issues')).toMatchObject([{ title: 'The wall is cracked' }]);
});

test('the second half of a double tap on Accept does not confirm it', async ({ house, open }) => {
  await house.makeReady(1);
  const app = await open(house.customer);
  await app.tap(/^Ready for your inspection/);
  const firstDrawn = app.page.waitForFunction(() => {
    const confirm = [...document.querySelectorAll('button')].find((each) =>
      each.textContent.includes('Confirm acceptance'),
    );
    confirm?.click();
    return confirm;
  });
  await app.tap('Accept');
  await firstDrawn;

  await expect(app.button('Confirm acceptance')).toBeEnabled();
  expect((await house.stage(1)).status).toBe('ready_for_inspection');
});
