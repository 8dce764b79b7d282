import { router } from 'expo-router';
import {
  issueMove,
  newIssue,
  newMessage,
  type Issue,
  type IssueCategory,
  type IssueMove,
  type IssueStatus,
  type NewIssue,
  type NewMessage,
} from '@/domain/issues';
import type { DraftForm } from './forms/useDraftForm';
import type { QueuedPhoto } from './forms/usePhotoPicker';
import { useQueuedForm, withPhotoIds } from './forms/useQueuedForm';
import { useQueue } from './useQueue';

interface IssueValues {
  title: string;
  description: string;
  category: IssueCategory;
  stageId: string | null;
  photos: QueuedPhoto[];
}

export function useIssueForm(projectId: string): DraftForm<IssueValues> {
  return useQueuedForm<IssueValues, NewIssue>({
    draftKey: `issue:${projectId}`,
    schema: newIssue,
    initial: { title: '', description: '', category: 'defect', stageId: null, photos: [] },
    toInput: withPhotoIds,
    commands: (body, { photos }, newId) => [{ type: 'raiseIssue', projectId, targetId: newId(), body, photos }],
  });
}

interface ReplyValues {
  text: string;
  photos: QueuedPhoto[];
}

export function useReplyForm({ id: targetId, projectId }: Issue): DraftForm<ReplyValues> {
  return useQueuedForm<ReplyValues, NewMessage>({
    draftKey: `reply:${targetId}`,
    schema: newMessage,
    initial: { text: '', photos: [] },
    toInput: withPhotoIds,
    commands: (body, { photos }, newId) => [
      { type: 'reply', projectId, targetId, body: { ...body, id: newId() }, photos },
    ],
    onQueued: () => router.setParams({ draft: undefined }),
  });
}

interface MoveValues {
  note: string;
  photos: QueuedPhoto[];
}

/** For a change of status that comes with a note and photos: resolving, or reopening. */
export function useIssueMoveForm(
  { id: targetId, projectId, stageId }: Issue,
  status: IssueStatus,
): DraftForm<MoveValues> {
  return useQueuedForm<MoveValues, IssueMove>({
    draftKey: `${status}:${targetId}`,
    schema: issueMove,
    initial: { note: '', photos: [] },
    toInput: (values) => ({ ...withPhotoIds(values), status }),
    commands: (body, { photos }) => [{ type: 'moveIssue', projectId, targetId, stageId, body, photos }],
  });
}

export function useMoveIssue({ id: targetId, projectId, stageId }: Issue): (status: IssueStatus) => void {
  const queue = useQueue();
  return (status) => queue({ type: 'moveIssue', projectId, targetId, stageId, body: { status, photoIds: [] } });
}
