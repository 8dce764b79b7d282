import type { Href } from 'expo-router';
import type { Command } from '@/hooks/useOutbox';

/** The user's own words in a command, if it has any. */
export function wordsOf(command: Command): string | null | undefined {
  switch (command.type) {
    case 'postUpdate':
    case 'reply':
      return command.body.text;
    case 'raiseIssue':
      return [...new Set([command.body.title, command.body.description])].join('\n').trim();
    case 'inspect':
      return (
        [...command.body.defects, ...command.body.reservations].map(({ text }) => text).join('\n') ||
        command.body.comment
      );
    case 'moveIssue':
      return command.body.note;
    case 'uploadDocument':
    case 'changeDocument':
      return command.body.name;
    case 'proposeAppointment':
      return command.body.place;
    default:
      return undefined;
  }
}

/** The form that made a command, opened on the draft that was kept with it. */
export function formOf(command: Command, draftKey: string): Href | undefined {
  const { targetId: id, projectId } = command;
  const draft = `draft=${draftKey}`;
  switch (command.type) {
    case 'postUpdate':
      return `/projects/${projectId}/new-update?${draft}`;
    case 'raiseIssue':
      return `/projects/${projectId}/new-issue?${draft}`;
    case 'proposeAppointment':
      return `/projects/${projectId}/new-appointment?${draft}`;
    case 'uploadDocument':
      return command.body.replacesId
        ? `/documents/${command.body.replacesId}/replace?${draft}`
        : `/projects/${projectId}/new-document?${draft}`;
    case 'changeDocument':
      return `/documents/${id}/edit?${draft}`;
    case 'tickItem':
      return `/stages/${id}/evidence?item=${command.itemId}&${draft}`;
    case 'inspect':
      return `/stages/${id}/${command.body.result === 'accepted' ? 'accept' : 'report'}?${draft}`;
    case 'moveIssue':
      return `/issues/${id}/move?to=${command.body.status}&${draft}`;
    case 'reply':
      return `/issues/${id}?${draft}`;
    case 'moveAppointment':
      return `/appointments/${id}/reschedule?${draft}`;
    default:
      return undefined;
  }
}
