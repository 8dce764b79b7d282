import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formOf } from '@/dev/server/caller';
import { issueCertificate } from '@/server/certificates/issue';
import { startCompany } from '../support/company';
import { pdf } from '../support/samples';
import { attempt, jobsDone } from './replies';

let company, house, acceptance, certificate;

beforeAll(async () => {
  company = await startCompany();
  house = await company.house();
  const onePhoto = async (by) => ({ photoIds: [(await house.photo({}, by)).id] });

  const { id, checklist } = await house.stage(1);
  await house.staff.post(`/stages/${id}/start`);
  await house.update({ stageId: id, ...(await onePhoto()) });
  await house.staff.ok('PATCH', `/stages/${id}/checklist/${checklist[0].id}`, { done: true, ...(await onePhoto()) });
  const { issueIds } = await house.reject(1, await onePhoto(house.customer));
  await house.staff.post(`/issues/${issueIds[0]}/status`, { status: 'resolved', ...(await onePhoto()) });
  acceptance = await house.accept(1, {
    comment: 'ตรวจรับงานฐานรากเรียบร้อยแล้ว'.repeat(60),
    reservations: [{ text: 'เก็บสีมุมเสา', ...(await onePhoto(house.customer)) }],
    ...(await onePhoto(house.customer)),
  });
  await jobsDone(company);
  [certificate] = await house.list('documents');
});
afterAll(() => company.stop());

test('an acceptance files one certificate with its stage, even if the job runs again', async () => {
  await issueCertificate(company.service, acceptance.id);
  expect(await house.list('documents')).toMatchObject([
    { id: certificate.id, inspectionId: acceptance.id, stageId: acceptance.stageId, mime: 'application/pdf' },
  ]);
});

test('the customer gets a whole PDF of several pages, with the photos of every step', async () => {
  const bytes = await house.customer.get(certificate.fileUrl);
  const source = bytes.toString('latin1');

  expect(createHash('sha256').update(bytes).digest('hex')).toBe(certificate.sha256);
  expect(source).toMatch(/^%PDF-.*%%EOF\s*$/s);
  expect(source.match(/\/Type \/Page\b/g).length).toBeGreaterThan(1);
  expect(source.match(/\/Subtype \/Image/g)).toHaveLength(6);
});

test.each(['staff', 'admin'])('%s cannot withdraw, rename or replace it', async (role) => {
  const revision = formOf({ type: 'other', replacesId: certificate.id }, pdf());

  expect(await attempt(house[role], 'DELETE', `/documents/${certificate.id}`)).toBe('409 certificate_fixed');
  expect(await attempt(house[role], 'PATCH', `/documents/${certificate.id}`, { name: 'Old' })).toBe(
    '409 certificate_fixed',
  );
  expect(await attempt(house[role], 'POST', `${house.path}/documents`, revision)).toBe('409 certificate_fixed');
  expect(await house.list('documents')).toEqual([certificate]);
});
