import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { z } from 'zod';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { documentChange, type Document, type DocumentChange } from '@/domain/documents';
import { chooseFiles } from '@/services/device/pickers';
import type { QueuedFile } from '@/services/outbox/commands';
import { ATTACHING, type DraftForm } from '../forms/useDraftForm';
import { useQueuedForm } from '../forms/useQueuedForm';
import { failureText } from '../useFailure';
import { useQueue } from '../useQueue';
import { useText } from '../useText';

export type DocumentValues = Required<DocumentChange>;
export interface UploadValues {
  documents: (DocumentValues & { file: QueuedFile })[];
}

const uploads = z.object({ documents: z.array(documentChange.required()).min(1) });

export function useUploadForm(projectId: string, replacesId?: string): DraftForm<UploadValues> {
  return useQueuedForm<UploadValues, z.infer<typeof uploads>>({
    draftKey: `upload:${replacesId ?? projectId}`,
    schema: uploads,
    initial: { documents: [] },
    commands: (input, values, newId) =>
      input.documents.map((details, index) => ({
        type: 'uploadDocument',
        projectId,
        targetId: newId(),
        body: { ...details, replacesId },
        file: values.documents[index].file,
      })),
    // The screen behind shows the revision that has just been replaced.
    onQueued: replacesId ? () => router.dismissTo(`/projects/${projectId}/sections?tab=document`) : undefined,
  });
}

interface FilePicker {
  pick: () => void;
  busy: boolean;
  /** Each file of the last pick that cannot be uploaded, with the reason. */
  refusals: string[];
}

export function useFilePicker(several: boolean, onFile: (file: QueuedFile, name: string) => void): FilePicker {
  const { attachments } = useWorkspace();
  const { t, problem } = useText();
  async function attach(): Promise<string[]> {
    const refusals: string[] = [];
    for (const { uri, name } of await chooseFiles(several)) {
      const kept = await attachments.keepDocument(uri);
      if ('code' in kept) refusals.push(`${name}: ${problem(kept)}`);
      else onFile(kept, name);
    }
    return refusals;
  }
  const { mutate, isPending, data = [], error } = useMutation({ mutationKey: ATTACHING, mutationFn: attach });
  return { pick: () => mutate(), busy: isPending, refusals: error ? [failureText(error, t)] : data };
}

export function useDocumentForm({ id: targetId, projectId, name, type, stageId }: Document): DraftForm<DocumentValues> {
  return useQueuedForm<DocumentValues, DocumentChange>({
    draftKey: `document:${targetId}`,
    schema: documentChange,
    initial: { name, type, stageId },
    commands: (body) => [{ type: 'changeDocument', projectId, targetId, body }],
  });
}

export function useWithdraw({ id: targetId, projectId }: Document): () => void {
  const queue = useQueue();
  return () => queue({ type: 'withdrawDocument', projectId, targetId });
}
