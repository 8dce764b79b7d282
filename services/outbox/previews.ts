import type { Actor } from '@/domain/accounts';
import { movedAppointment, whyNotMoveAppointment } from '@/domain/appointmentRules';
import { recordedDecision } from '@/domain/inspectionRules';
import { movedIssue, raisedIssue, whyNotMoveIssue } from '@/domain/issueRules';
import type { Photo } from '@/domain/photos';
import { isBeingWorked, markedReady, started, ticked, whyNotTick } from '@/domain/stageRules';
import type { Kind, RecordOf } from '@/domain/sync';
import type { Transaction } from '../cache/database';
import { getRecord, listRecords, putPreviews } from '../cache/records';
import type { Command, CommandType } from './commands';

interface Preview {
  tx: Transaction;
  by: Actor;
  at: string;
  /** Shows a new record, unless sync has already brought it. */
  add<K extends Kind>(kind: K, record: RecordOf[K]): Promise<void>;
  /** Shows a change to the command's target. `edit` answers false where the change no longer applies. */
  change<K extends Kind>(kind: K, edit: (record: RecordOf[K]) => RecordOf[K] | false): Promise<void>;
  addPhotos(sourceType: Photo['sourceType'], stageId: string | null | undefined): Promise<void>;
}

const authored = ({
  by,
  at,
}: Preview): Pick<RecordOf['update'], 'authorId' | 'authorName' | 'authorRole' | 'createdAt'> => ({
  authorId: by.id,
  authorName: by.displayName,
  authorRole: by.role,
  createdAt: at,
});

const previews: { [T in CommandType]: (command: Command<T>, preview: Preview) => Promise<void> } = {
  async postUpdate({ targetId: id, projectId, body }, preview) {
    await preview.add('update', { ...body, ...authored(preview), id, projectId, stageId: body.stageId ?? null });
    await preview.addPhotos('update', body.stageId);
  },

  startStage: (_, { change, by, at }) =>
    change('stage', (stage) => stage.status === 'pending' && started(stage, by, at)),

  async tickItem({ targetId, itemId, body }, { change, addPhotos, by, at }) {
    await change('stage', (stage) => !whyNotTick(stage, itemId, body) && ticked(stage, itemId, body, by, at));
    await addPhotos('checklist', targetId);
  },

  markReady: (_, { change, by, at }) => change('stage', (stage) => isBeingWorked(stage) && markedReady(stage, by, at)),

  // The server may still refuse a decision, so the stage and the percentage stay as they are until it has answered.
  async inspect({ targetId, body }, { tx, add, addPhotos, by, at }) {
    const stage = await getRecord(tx, 'stage', targetId);
    if (!stage || (await getRecord(tx, 'inspection', body.id))) return;
    const { inspection, issues } = recordedDecision(stage, body, by, at, () => body.id);
    await add('inspection', inspection);
    for (const issue of issues) await add('issue', issue);
    await addPhotos('issue', stage.id);
  },

  async raiseIssue({ targetId: id, projectId, body }, { add, addPhotos, by, at }) {
    await add('issue', raisedIssue({ ...body, id }, projectId, by, at));
    await addPhotos('issue', body.stageId);
  },

  async moveIssue({ stageId, body }, { change, addPhotos, by, at }) {
    await change(
      'issue',
      (issue) => !whyNotMoveIssue(issue, body.status, by.role, new Date(at)) && movedIssue(issue, body, by, at),
    );
    await addPhotos('issue', stageId);
  },

  async reply({ targetId: issueId, projectId, body }, preview) {
    await preview.add('message', { ...body, ...authored(preview), projectId, issueId });
    await preview.addPhotos('issue', null);
  },

  uploadDocument: ({ targetId: id, projectId, body, file: { mime, sizeBytes } }, { add, by, at }) =>
    add('document', {
      ...{ ...body, id, projectId, stageId: body.stageId ?? null, replacesId: body.replacesId ?? null },
      ...{ mime, sizeBytes, fileUrl: '', thumbUrl: null, sha256: '' },
      ...{ inspectionId: null, uploadedBy: by.id, createdAt: at },
    }),

  changeDocument: ({ body }, { change }) => change('document', (document) => ({ ...document, ...body })),

  withdrawDocument: (_, { change }) => change('document', (document) => document),

  proposeAppointment: ({ targetId: id, projectId, body }, { add }) =>
    add('appointment', {
      ...body,
      id,
      projectId,
      note: body.note ?? null,
      status: 'proposed',
      requestedTime: null,
      requestReason: null,
    }),

  moveAppointment: ({ body }, { change, by }) =>
    change(
      'appointment',
      (current) => !whyNotMoveAppointment(current, body, by.role) && movedAppointment(current, body),
    ),

  async respond({ targetId: surveyId, body }, { tx, add, by, at }) {
    const earlier = await listRecords(tx, 'response', { parentId: surveyId });
    if (!earlier.length) await add('response', { ...body, surveyId, userId: by.id, submittedAt: at });
  },

  async markRead({ body: { ids } }, { tx }) {
    const notices = await listRecords(tx, 'notification', { ids });
    await putPreviews(
      tx,
      'notification',
      notices.map((notice) => ({ ...notice, read: true })),
    );
  },

  // Preferences belong to the user, whom the workspace shows with them applied.
  setPreferences: async () => undefined,
};

/** Shows on the device what a queued command will do on the server, by the same rules. */
export async function showPreview(
  tx: Transaction,
  item: { id: string; command: Command; queuedAt: string },
  by: Actor,
): Promise<void> {
  const { id: pending, command, queuedAt: at } = item;
  const { targetId, projectId, photos = [], photoCategory: category = 'other' } = command;
  if (projectId && !(await getRecord(tx, 'project', projectId))) return;
  const preview: Preview = {
    tx,
    by,
    at,
    async add(kind, record) {
      if (!(await getRecord(tx, kind, record.id))) await putPreviews(tx, kind, [{ ...record, pending }]);
    },
    async change(kind, edit) {
      const current = await getRecord(tx, kind, targetId);
      const changed = current && edit(current);
      if (changed) await putPreviews(tx, kind, [{ ...changed, pending }]);
    },
    async addPhotos(sourceType, stageId = null) {
      if (!projectId) return;
      const source = { projectId, stageId, category, sourceType, sourceId: targetId, uploadedBy: by.id, pending };
      const shown = photos.map((photo) => ({ ...photo, ...source, url: '', thumbUrl: '' }));
      await putPreviews(tx, 'photo', shown);
    },
  };
  await run(command.type, command, preview);
}

function run<T extends CommandType>(type: T, command: Command<T>, preview: Preview): Promise<void> {
  return previews[type](command, preview);
}
