import { z } from 'zod';
import type { Preferences } from '@/domain/accounts';
import type { AppointmentMove, NewAppointment } from '@/domain/appointments';
import type { DocumentChange, DocumentMime, NewDocument } from '@/domain/documents';
import type { NewInspection } from '@/domain/inspections';
import type { IssueMove, NewIssue, NewMessage } from '@/domain/issues';
import type { ReadNotifications } from '@/domain/notifications';
import type { PhotoCategory } from '@/domain/photos';
import type { TickInput } from '@/domain/stages';
import type { NewResponse } from '@/domain/surveys';
import type { NewUpdate } from '@/domain/updates';
import type { ApiRequest } from '../api/client';

/** A picked photo, already shrunk and in durable storage. */
export interface QueuedPhoto {
  id: string;
  path: string;
  width: number;
  height: number;
  takenAt: string;
}

export interface QueuedFile {
  path: string;
  mime: DocumentMime;
  sizeBytes: number;
}

interface Details {
  postUpdate: { body: NewUpdate };
  startStage: object;
  tickItem: { itemId: string; body: TickInput };
  markReady: object;
  inspect: { body: NewInspection & { id: string } };
  raiseIssue: { body: NewIssue };
  moveIssue: { stageId: string | null; body: IssueMove };
  reply: { body: NewMessage & { id: string } };
  uploadDocument: { file: QueuedFile; body: NewDocument & { name: string } };
  changeDocument: { body: DocumentChange };
  withdrawDocument: object;
  proposeAppointment: { body: NewAppointment };
  moveAppointment: { body: AppointmentMove };
  respond: { body: NewResponse & { id: string } };
  markRead: { body: ReadNotifications };
  setPreferences: { body: Preferences };
}

export type CommandType = keyof Details;
type Personal = 'respond' | 'markRead' | 'setPreferences';

/**
 * A write that waits in the outbox. `targetId` is the record that it changes or creates. Commands are stored on the
 * device as they are, so a change to their shape needs a migration.
 */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; targetId: string; photos?: QueuedPhoto[]; photoCategory?: PhotoCategory } & Details[K] &
    (K extends Personal ? { projectId?: undefined } : { projectId: string });
}[T];

/** The outbox needs no more of an answer than that it is our server's. Sync brings the record itself. */
export const acknowledged = z.object({ id: z.guid() });

/** The request that carries out a command, once its photos are uploaded. */
export function requestFor(command: Command): ApiRequest<unknown> {
  const { targetId: id, projectId } = command;
  const body = 'body' in command ? command.body : undefined;
  const act = (path: string, method: 'POST' | 'PATCH' = 'POST'): ApiRequest<unknown> => ({
    method,
    path,
    body,
    answer: acknowledged,
  });
  const create = (list: string): ApiRequest<unknown> => ({
    ...act(`/projects/${projectId}/${list}`),
    body: { ...body, id },
  });
  switch (command.type) {
    case 'postUpdate':
      return create('updates');
    case 'startStage':
      return act(`/stages/${id}/start`);
    case 'tickItem':
      return act(`/stages/${id}/checklist/${command.itemId}`, 'PATCH');
    case 'markReady':
      return act(`/stages/${id}/ready`);
    case 'inspect':
      return act(`/stages/${id}/inspections`);
    case 'raiseIssue':
      return create('issues');
    case 'moveIssue':
      return act(`/issues/${id}/status`);
    case 'reply':
      return act(`/issues/${id}/messages`);
    case 'uploadDocument':
      return create('documents');
    case 'changeDocument':
      return act(`/documents/${id}`, 'PATCH');
    case 'withdrawDocument':
      return { method: 'DELETE', path: `/documents/${id}`, answer: z.undefined() };
    case 'proposeAppointment':
      return create('appointments');
    case 'moveAppointment':
      return act(`/appointments/${id}/status`);
    case 'respond':
      return act(`/surveys/${id}/responses`);
    case 'markRead':
      return { ...act('/notifications/read'), answer: z.undefined() };
    case 'setPreferences':
      return act('/me', 'PATCH');
  }
}

/** Commands that share a subject go in the order that they were queued. All others go as they can. */
export function subjectsOf(command: Command): string[] {
  const also = (): (string | null | undefined)[] => {
    switch (command.type) {
      // The next stage can start only once this one is marked ready.
      case 'startStage':
      case 'markReady':
        return [command.projectId];
      // A stage can be marked ready only once its defects are resolved.
      case 'moveIssue':
        return [command.stageId];
      case 'inspect':
        return [...command.body.defects, ...command.body.reservations].map((finding) => finding.id);
      case 'uploadDocument':
        return [command.body.replacesId];
      default:
        return [];
    }
  };
  return [command.targetId, ...also().flatMap((subject) => subject ?? [])];
}
