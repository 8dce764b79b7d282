import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { formOf } from '@/dev/server/caller';
import { jpeg, pdf } from '../support/samples';

// Writes that can be sent again and again under one idempotency key. `traces` counts each kind of row that the write
// leaves, and `expectReadable` checks its files through the API.

function repeatable(caller, path, body) {
  const headers = { 'Idempotency-Key': randomUUID() };
  return { caller, path, body, headers, send: (by = caller) => by.send('POST', path, body, headers) };
}

const counts = (db, sources, ...values) =>
  db.one(
    `select ${Object.entries(sources).map(([name, rows]) => `(select count(*)::int from ${rows}) as "${name}"`)}`,
    ...values,
  );

/** Every kind of row that a write leaves is there this many times. */
export async function expectTraces(write, count) {
  const traces = await write.traces();
  expect(traces).toEqual(Object.fromEntries(Object.keys(traces).map((name) => [name, count])));
}

let photosTaken = 0;

/** It has no id, so that only its key can keep it from being stored twice. Its time tells it from the others. */
export async function photoUpload({ db }, house) {
  const takenAt = new Date(Date.UTC(2025, 0, 1, 0, photosTaken++)).toISOString();
  return {
    ...repeatable(house.staff, `${house.path}/photos`, formOf({ takenAt }, await jpeg(800, 600))),
    traces: () => counts(db, { photo: 'photos where taken_at = $1' }, takenAt),
    async expectReadable({ id, url, thumbUrl }) {
      await house.update({ photoIds: [id] });
      const decoded = async (path) => sharp(await house.customer.get(path)).toBuffer({ resolveWithObject: true });
      expect((await decoded(url)).info.width).toBe(800);
      expect((await decoded(thumbUrl)).info.width).toBeLessThan(800);
    },
  };
}

export function documentUpload({ db }, house, size = 300_000) {
  const [name, bytes] = [randomUUID(), pdf(size)];
  const rows = { document: 'documents where name = $1', notice: 'notifications where strpos(body, $1) > 0' };
  return {
    ...repeatable(house.staff, `${house.path}/documents`, formOf({ type: 'plan', name }, bytes)),
    traces: () => counts(db, rows, name),
    expectReadable: async ({ fileUrl }) => expect(bytes.equals(await house.customer.get(fileUrl))).toBe(true),
  };
}

export const surveyAfterEveryStage = ({ admin }) =>
  admin.ok('PUT', '/survey-templates/after_stage', { afterStages: [1, 2, 3, 4], onHandover: false });

/** Makes a stage ready. Accepting it, with one reservation, is the write. It needs `surveyAfterEveryStage`. */
export async function acceptance({ db }, house, order = 1) {
  const stage = await house.makeReady(order);
  const body = { result: 'accepted', stageVersion: stage.version, reservations: [{ text: 'Paint the sill again' }] };
  const rows = {
    stage: `stages where id = $1 and status = 'accepted'`,
    inspection: 'inspections where stage_id = $1',
    reservation: 'issues where stage_id = $1',
    certificateOrItsJob: `inspections where stage_id = $1 and id::text in (
      select inspection_id::text from documents union select payload ->> 'inspectionId' from graphile_worker._private_jobs)`,
    staffNotice: 'notifications where target_id = $1 and user_id = $2',
    survey: 'surveys where trigger_id = $1',
    surveyNotice: 'notifications where user_id = $3 and target_id in (select id from surveys where trigger_id = $1)',
  };
  return {
    ...repeatable(house.customer, `/stages/${stage.id}/inspections`, body),
    stage,
    traces: () => counts(db, rows, stage.id, house.staff.user.id, house.customer.user.id),
    async expectReadable({ id }) {
      const certificates = (await house.list('documents')).filter(({ stageId }) => stageId === stage.id);
      expect(certificates).toMatchObject([{ inspectionId: id }]);
      const file = await house.customer.get(certificates[0].fileUrl);
      expect(file.toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
    },
  };
}
