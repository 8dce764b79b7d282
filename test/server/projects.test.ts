import { beforeAll, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { outcome } from './replies';

let company;
beforeAll(async () => {
  company = await startCompany();
  return company.stop;
});

test('an admin finds a house by its member, and a member cannot search by another', async () => {
  const customer = await company.person('customer', { displayName: 'น้ำทิพย์ ใจดี', phone: '0812345678' });
  const house = await company.house({ name: 'บ้านริมคลอง', plotLabel: 'A–12' }, { customer });
  await company.house();
  const found = async (caller, q) => (await caller.list(`/projects?q=${encodeURIComponent(q)}`)).map(({ id }) => id);

  for (const q of ['ริมคลอง a-12', 'คุณน้ำทิพย์', '(081) 234-5678'])
    expect(await found(company.admin, q), q).toEqual([house.id]);
  expect(await found(house.staff, 'ริมคลอง')).toEqual([house.id]);
  expect(await found(house.staff, '0812345678')).toEqual([]);
});

test('an accepted stage keeps the number on its certificate, while the others can be reordered', async () => {
  const house = await company.house();
  await house.accept(1);
  const [first, second, third, fourth] = await house.list('stages');
  const save = async (...stages) => outcome(await company.admin.send('PUT', `${house.path}/stages`, { stages }));

  expect(await save(second, first, third, fourth)).toBe('409 stage_frozen');
  expect(await save(first, third, second, fourth)).toBe('ok');
});
