import { randomUUID } from 'node:crypto';
import { answerWith, loseReply, loseRequest } from '../../support/link';
import { commandFor, decision, tick, update, upload } from './commands';

const faults = [
  loseRequest,
  loseReply,
  loseReply,
  answerWith(502, '<h1>Bad Gateway</h1>'),
  answerWith(200, '<h1>Wi-Fi</h1>'),
];

/** Spoils one trip in five. */
export const badNetwork = (random) => () => (random.next() < 0.2 ? random.pick(faults) : undefined);

// Each makes a command from what the phone shows, which may be out of date, or nothing if there is nothing to act on.
// `label` is a text that no other command has.

const post = async ({ house, phone, random, label }) =>
  update(house, label, random.next() < 0.3 ? [await phone.pickPhoto()] : []);

const addDocument = ({ house, phone, label }) => upload(house, phone, label);

const raiseIssue = ({ house, label }) =>
  commandFor(house, 'raiseIssue', { title: label, description: '', category: 'question', photoIds: [] });

async function reply({ house, phone, random, label }) {
  const issue = random.pick(await phone.records('issue', { limit: 5 }));
  return issue && commandFor(house, 'reply', { id: randomUUID(), text: label, photoIds: [] }, issue.id);
}

const move = (house, { id, stageId }, status, note) => ({
  ...commandFor(house, 'moveIssue', { status, note, photoIds: [] }, id),
  stageId,
});

const moveIssueTo =
  (statuses) =>
  async ({ house, phone, random, label }) => {
    const issue = random.pick(await phone.records('issue', { limit: 5 }));
    return issue && move(house, issue, random.pick(statuses), label);
  };

async function workOnStage({ house, phone, label }) {
  const stage = (await phone.records('stage')).find(({ status }) => !/^(accepted|ready)/.test(status));
  if (!stage) return undefined;
  if (stage.status === 'pending') return commandFor(house, 'startStage', undefined, stage.id);
  const item = stage.checklist.find(({ done }) => !done);
  if (item) return tick(house, stage, item);
  const defects = await phone.records('issue', { parentId: stage.id });
  const defect = defects.find(({ status }) => !['resolved', 'closed'].includes(status));
  return defect ? move(house, defect, 'resolved', label) : commandFor(house, 'markReady', undefined, stage.id);
}

async function inspect({ house, phone, random, label }) {
  const stage = (await phone.records('stage')).find(({ status }) => status.startsWith('ready'));
  return stage && decision(house, stage, random.pick(['accepted', 'rejected', 'rejected']), label);
}

export const writesBy = {
  staff: [post, addDocument, reply, moveIssueTo(['in_progress', 'resolved']), workOnStage, workOnStage],
  customer: [raiseIssue, reply, moveIssueTo(['closed', 'open']), inspect],
};

async function everyPage(caller, path, cursor) {
  const { items, nextCursor } = await caller.get(
    `${path}?${new URLSearchParams({ limit: 100, ...(cursor && { cursor }) })}`,
  );
  return nextCursor ? [...items, ...(await everyPage(caller, path, nextCursor))] : items;
}

/** What the REST routes give a person, by the kinds of the device's cache. */
export async function serverView(house, person) {
  const view = {
    project: [await person.get(house.path)],
    message: [],
    inspection: [],
    notification: await everyPage(person, '/notifications'),
  };
  for (const kind of ['stage', 'update', 'photo', 'document', 'issue'])
    view[kind] = await everyPage(person, `${house.path}/${kind}s`);
  for (const { id } of view.issue) view.message.push(...(await everyPage(person, `/issues/${id}/messages`)));
  for (const { id } of view.stage) view.inspection.push(...(await everyPage(person, `/stages/${id}/inspections`)));
  return view;
}

/** The label of every write that the server holds, as often as it holds it. */
export const labelsIn = (view) =>
  [
    ...[...view.update, ...view.message].map(({ text }) => text),
    ...view.document.filter(({ inspectionId }) => !inspectionId).map(({ name }) => name),
    ...view.issue.filter(({ inspectionId }) => !inspectionId).map(({ title }) => title),
    ...view.issue.flatMap(({ timeline }) => timeline.map(({ note }) => note)),
    ...view.inspection.map(({ comment }) => comment),
  ].filter(Boolean);
