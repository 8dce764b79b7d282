import { expect } from '@playwright/test';
import { notificationKind } from '@/domain/notifications';
import { sizes } from '../support/browser';
import { opened, test } from './fixtures';
import { accept, markReady, report, resolve } from './stageSteps';

test('a whole house: eight stages, two rounds of rework, an offline inspection, handover', async ({
  company,
  open,
}) => {
  const people = await Promise.all([
    company.person('customer', { displayName: 'Owner' }),
    company.person('staff', { displayName: 'Foreman' }),
  ]);
  for (const person of people) await person.ok('PATCH', '/me', { mutedKinds: notificationKind.options });
  const admin = await open(company.admin, { viewport: sizes.tablet });
  await admin.tab('Admin');
  await admin.tap('New project');
  await admin.field('Project name').fill('Whole house');
  await admin.field('Plot').fill('W1');
  await admin.field('Contract total (baht)').fill('๓,๔๕๐,๐๐๐ บาท');
  await admin.pickDate('Start date', '2027-03-01');
  await admin.pickDate('Planned completion', '2028-02-29');
  await admin.tap('Next');
  await expect(admin.text('100% · ฿3,450,000')).toBeVisible();
  await admin.tap('Next');
  await admin.tap('Create project');
  await admin.tap('Add a homeowner');
  await admin.choose(/^Owner/);
  await admin.tap('Add site staff');
  await admin.choose(/^Foreman/);

  const [customer, staff] = await Promise.all(people.map((person) => open(person)));
  for (let order = 1; order <= 8; order++) {
    await staff.tap(new RegExp(`Current stage.*Stage ${order}:`));
    await staff.confirm('Start stage');
    await markReady(staff);
    await customer.tap(new RegExp(`^Ready for your inspection.*Stage ${order}:`));
    for (const defect of order === 3 ? ['The column is honeycombed', 'The patch has cracked'] : []) {
      await report(customer, defect);
      await resolve(staff, defect);
      await staff.confirm('Mark ready for inspection');
    }
    if (order === 5) customer.goOffline();
    await accept(customer);
    if (order === 5) await customer.text('Pending').waitFor().then(customer.goOnline);
    await customer.text('Accepted').waitFor();
    if (order === 3) expect(String(await opened(customer, /^ใบตรวจรับงาน/))).toMatch(/^%PDF-/);
    await Promise.all([customer.tap('Back'), staff.tap('Back')]);
  }
  await expect(customer.text('100%')).toBeVisible();

  await admin.tab('Details');
  await admin.radio('Handed over').click();
  await admin.confirm('Hand over the house');
  await expect(customer.text('Handed over')).toBeVisible();
});

test('an admin reorders, reweighs and reprices stages, and saves them as a template', async ({ house, open }) => {
  const app = await open(house.admin, { viewport: sizes.tablet });
  await app.page.goto(`/manage?kind=project&id=${house.id}`);
  await app.tab('Stages');
  await app.tap('Move Stage 1 down');
  await app.field('Weight (%)').nth(0).fill('40');
  await expect(app.text('The weights total 115%. They must total 100%')).toBeVisible();
  await app.field('Weight (%)').nth(1).fill('10');
  await app.tap('Set amounts from weights');
  await app.tap('Save');
  await expect
    .poll(() => house.list('stages'))
    .toMatchObject([{ title: 'Work 2', amount: '400000.00' }, { title: 'Work 1', amount: '100000.00' }, {}, {}]);
  await app.tap('Save as a template');
  await app.field('Template name').fill('Four stages');
  await app.choose('Save');
  await expect.poll(() => house.admin.list('/stage-templates')).toMatchObject([{ name: 'Four stages' }]);
});
