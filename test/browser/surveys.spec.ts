import { expect } from '@playwright/test';
import { settled, sizes } from '../support/browser';
import { opened, test } from './fixtures';

test('check 10: reopening a submitted survey says "Already submitted."', async ({ house, open }) => {
  await house.survey({ questions: [{ kind: 'rating', prompt: 'Quality' }] });
  const app = await open(house.customer);
  await app.tap(/How are we doing/);
  await app.tap('Start');
  await expect(app.button('Next')).toBeDisabled();
  await app.radio('5, Very satisfied').click();
  await app.tap('Next');
  await app.tap('Submit');
  await expect(app.text('Thank you!')).toBeVisible();
  await app.tap('Done');
  await app.tap(/^Thank you for answering/);
  await expect(app.text('Already submitted.')).toBeVisible();
  await expect(app.text('5/5 · Very satisfied')).toBeVisible();
});

test('a survey is built, answered offline in Thai across a reload, followed up and exported', async ({
  company,
  open,
}) => {
  const house = await company.house(
    { name: 'Surveyed house' },
    { customer: await company.person('customer', { locale: 'th' }) },
  );
  const admin = await open(company.admin, { viewport: sizes.tablet });
  await admin.page.goto('/survey-builder');
  await admin.field('Survey title').fill('Roof');
  await admin.tap(/^Send to/);
  await admin.choose(/^Surveyed house/);
  await admin.toggle('Add a second language').click();
  await admin.radio('ไทย').click();
  await admin.field('Survey title (ไทย)').fill('หลังคา');
  await admin.field('Question').fill('Quality');
  await admin.field('Question (ไทย)').fill('คุณภาพ');
  await admin.tap('Add a question');
  await admin.radio('Single choice').nth(1).click();
  await admin.field('Question').nth(1).fill('Pace');
  await admin.field('Question (ไทย)').nth(1).fill('ความเร็ว');
  const options = { 'Options 1': 'Quick', 'Options 2': 'Slow', 'Options (ไทย) 1': 'เร็ว', 'Options (ไทย) 2': 'ช้า' };
  for (const [label, text] of Object.entries(options)) await admin.field(label).fill(text);
  await admin.tap('Move Question 2 up');
  await admin.tap('Save draft');
  await admin.confirm('Publish');
  await expect(admin.text('No answers yet')).toBeVisible();

  const app = await open(house.customer, { locale: 'th' });
  app.goOffline();
  await app.tap(/หลังคา/);
  await app.tap('เริ่มตอบ');
  await app.radio('ช้า').click();
  await app.tap('ถัดไป');
  await app.page.waitForTimeout(2000);
  await app.page.reload();
  await expect(app.text('คุณภาพ')).toBeVisible();
  await app.radio('2, ไม่พอใจ').click();
  await app.tap('ถัดไป');
  await app.tap('ส่งคำตอบ');
  await expect(app.text('รอส่ง')).toBeVisible();
  await app.goOnline();
  await expect(app.text('รอส่ง')).toHaveCount(0);

  await admin.page.reload();
  await settled(admin.page);
  await expect(admin.text('2.00')).toBeVisible();
  expect(String(await opened(admin, 'Export CSV'))).toMatch(/^\ufeff.*"Pace","Quality".*"Slow",2/s);
  await admin.tap('Follow up');
  await admin.field('What was done?').fill('Called and apologised');
  await admin.tap('Record follow-up');
  await expect(admin.text('Nobody is waiting')).toBeVisible();
});
