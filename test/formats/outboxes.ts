import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { commandFor, decision, tick, update, upload } from '../device/support/commands';
import { eventually } from '../device/support/phone';
import { answersOf } from '../support/house';
import { loseReply, loseRequest, onRequests } from '../support/link';
import { farAhead } from './scene';

// Between them, the two phones are left with a command of every kind waiting.

/** Also leaves an item that was refused, one whose reply was lost, one with its photo already sent, and a draft. */
export async function queueAsStaff(phone, { house, issue, scan, quotation }) {
  const [stage, last] = [await house.stage(4), await house.stage(5)];
  await phone.submit(commandFor(house, 'markReady', undefined, last.id));
  await phone.drain();

  phone.link.fault = onRequests(/^POST .*\/updates$/, loseRequest, Infinity);
  await phone.submit(update(house, 'Its photo is sent', [await phone.pickPhoto()]));
  await eventually(() => expect(phone.outbox.at(-1).uploaded).toBe(1));

  const loseUpdates = phone.link.fault;
  phone.link.fault = (request) => loseUpdates(request) ?? (request.method === 'POST' ? loseReply : loseRequest);
  await phone.submit(commandFor(house, 'reply', { id: randomUUID(), text: 'Tomorrow', photoIds: [] }, issue.id));
  await eventually(async () => expect(await house.staff.list(`/issues/${issue.id}/messages`)).toHaveLength(2));

  phone.link.cut();
  await phone.workspace.outbox.add([
    { ...update(house, 'มุงหลังคาแล้ว', [await phone.pickPhoto()]), photoCategory: 'roof' },
    commandFor(house, 'startStage', undefined, stage.id),
    ...stage.checklist.map((item) => tick(house, stage, item)),
    commandFor(house, 'markReady', undefined, stage.id),
    { ...commandFor(house, 'moveIssue', { status: 'resolved', note: 'Fixed', photoIds: [] }, issue.id), stageId: null },
    await upload(house, phone, 'Second receipt'),
    commandFor(house, 'changeDocument', { type: 'plan', name: 'Ground floor', stageId: null }, scan.id),
    commandFor(house, 'withdrawDocument', undefined, quotation.id),
    commandFor(house, 'proposeAppointment', { type: 'material_selection', place: 'Showroom', ...farAhead(11) }),
  ]);
  const draft = { stageId: stage.id, category: 'roof', text: 'ยังเขียนไม่เสร็จ', photos: [await phone.pickPhoto()] };
  await phone.workspace.kept.set(`draft:update:${house.id}`, draft);
}

/** Also leaves a downloaded document. */
export async function queueAsCustomer(phone, { house, contract, appointment, survey }) {
  await phone.workspace.downloads.request(contract.id);
  await phone.sync();
  phone.link.cut();
  const [photo, [notice]] = [await phone.pickPhoto(), await phone.records('notification')];
  const issue = { title: 'น้ำรั่วที่ฝ้า', description: '', category: 'defect', photoIds: [photo.id] };
  await phone.workspace.outbox.add([
    decision(house, await house.stage(3), 'accepted', 'Well built'),
    { ...commandFor(house, 'raiseIssue', issue), photos: [photo] },
    commandFor(house, 'moveAppointment', { status: 'confirmed', seenStartAt: appointment.startAt }, appointment.id),
    { type: 'respond', targetId: survey.id, body: { id: randomUUID(), ...answersOf(5, 'Care', 'ดีมาก') } },
    { type: 'markRead', targetId: 'inbox', body: { ids: [notice.id] } },
    { type: 'setPreferences', targetId: house.customer.user.id, body: { mutedKinds: ['update'] } },
  ]);
}
