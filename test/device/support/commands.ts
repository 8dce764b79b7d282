import { randomUUID } from 'node:crypto';
import { pdf } from '../../support/samples';

export const commandFor = (house, type, body, targetId = randomUUID()) => ({
  type,
  projectId: house.id,
  targetId,
  body,
});

export const update = (house, text = 'Slab poured', photos = []) => ({
  ...commandFor(house, 'postUpdate', { text, photoIds: photos.map(({ id }) => id) }),
  photos,
});

export const upload = async (house, phone, name = 'Receipt') => ({
  ...commandFor(house, 'uploadDocument', { type: 'receipt', name }),
  file: await phone.workspace.attachments.keepDocument(await phone.pick(pdf())),
});

export const tick = (house, stage, item) => ({
  ...commandFor(house, 'tickItem', { done: true, photoIds: [] }, stage.id),
  itemId: item.id,
});

export function decision(house, stage, result, comment) {
  const body = { id: randomUUID(), result, comment, stageVersion: stage.version };
  const defects = result === 'rejected' ? [{ id: randomUUID(), text: comment, photoIds: [] }] : [];
  return commandFor(house, 'inspect', { ...body, photoIds: [], defects, reservations: [] }, stage.id);
}
