import { beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { eventually, phoneOf } from './support/phone';
import { withBody } from './support/transfers';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

test('a sync with nothing new is one request, under 1 KB each way with its headers', async () => {
  const house = await company.house();
  await Promise.all([house.update(), house.document(), house.issue(), house.appointment()]);
  const phone = await phoneOf(house.customer);
  phone.inFront.set(false);
  await phone.sync();

  const trips = [];
  phone.link.fault = ({ socket, url, rawHeaders }) =>
    withBody((res, body) => {
      const before = socket.bytesWritten;
      res.end(body);
      trips.push({ up: [url, ...rawHeaders].join(': ').length, down: socket.bytesWritten - before });
    });
  await phone.sync();
  expect(trips).toHaveLength(1);
  for (const bytes of Object.values(trips[0])) {
    expect(bytes).toBeGreaterThan(100);
    expect(bytes).toBeLessThan(1000);
  }
});

test('an open app hears of a change unasked', async () => {
  const house = await company.house();
  const phone = await phoneOf(house.customer);
  const posted = await house.update();
  await eventually(async () => expect(await phone.records('update')).toEqual([posted]));
});

test('a first sync brings more houses than one answer holds, and they are there after a restart offline', async () => {
  const { customer, staff } = await company.house();
  for (let count = 1; count < 7; count++) await company.house({}, { customer, staff });
  const phone = await phoneOf(staff);
  phone.link.cut();
  await phone.launch();
  expect(await phone.records('project')).toHaveLength(7);
  expect(await phone.records('stage')).toHaveLength(28);
});
