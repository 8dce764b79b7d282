import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { startSmtp } from '../support/smtp';
import { eventually, jobsDone } from './replies';

let mail, company;

beforeAll(async () => {
  mail = await startSmtp();
  company = await startCompany({}, { mailer: mail.mailer });
});
afterAll(() => company.stop().then(mail.stop));

test('work goes on while the SMTP server is down, and its mail arrives once the server is back', async () => {
  const house = await company.house();
  mail.down = true;
  const [stage, appointment] = [await house.makeReady(1), await house.appointment()];
  await eventually(() => expect(mail.turnedAway).toBeGreaterThanOrEqual(2));
  expect(mail.received).toEqual([]);

  mail.down = false;
  await eventually(() => expect(mail.received).toHaveLength(2));
  await jobsDone(company);

  for (const { id } of [stage, appointment]) {
    expect(mail.to(house.customer).filter(({ text }) => text.includes(id))).toHaveLength(1);
  }
});
