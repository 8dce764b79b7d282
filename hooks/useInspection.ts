import { router } from 'expo-router';
import { useState } from 'react';
import { headline } from '@/domain/inspectionRules';
import { newInspection, type Finding, type Inspection, type NewInspection } from '@/domain/inspections';
import { whyNotDecide } from '@/domain/stageRules';
import type { Stage } from '@/domain/stages';
import type { KnownProblem } from '@/locales/problems';
import type { Command } from '@/services/outbox/commands';
import { toggled } from '@/utils/lists';
import { useDraft, type DraftForm } from './forms/useDraftForm';
import type { QueuedPhoto } from './forms/usePhotoPicker';
import { useQueuedForm, withPhotoIds } from './forms/useQueuedForm';
import { useRecords, type Local } from './useRecords';

export interface FindingValues {
  text: string;
  place: string;
  checklistItemId: string | null;
  photos: QueuedPhoto[];
}

export interface DecisionValues {
  comment: string;
  defects: FindingValues[];
  reservations: FindingValues[];
}

export const blankFinding = (checklistItemId: string | null = null): FindingValues => ({
  text: '',
  place: '',
  checklistItemId,
  photos: [],
});

const isWritten = ({ text, place, photos }: FindingValues): boolean =>
  Boolean(text.trim() || place.trim() || photos.length);

/** This customer's decision on a stage, while it waits in the outbox. */
export function useQueuedDecision(stageId: string): Local<'inspection'> | undefined {
  return useRecords('inspection', { parentId: stageId })?.find((inspection) => inspection.pending);
}

interface NotedDefects {
  noted: FindingValues[];
  /** Opens the report on what is noted and, given a checklist item, with a blank defect for it at the top. */
  openReport: (itemId?: string) => void;
  forget: () => void;
}

/** The defects that the customer has written down for a stage and not sent yet. */
export function useNotedDefects(stageId: string): NotedDefects {
  const [draft, setDraft] = useDraft<DecisionValues>(`rejected:${stageId}`);
  const noted = draft?.defects.filter(isWritten) ?? [];
  return {
    noted,
    openReport(itemId) {
      const defects = itemId ? [blankFinding(itemId), ...noted] : noted;
      setDraft(defects.length ? { comment: '', defects, reservations: [] } : undefined);
      router.push(`/stages/${stageId}/report`);
    },
    forget: () => setDraft(undefined),
  };
}

/** The checklist items that the customer has looked at and found right, in this version of the stage. */
export function useLookedAt({ id, version }: Stage): { passed: string[]; toggle: (itemId: string) => void } {
  const [draft, setDraft] = useDraft<{ version: number; passed: string[] }>(`looked:${id}`);
  const passed = draft?.version === version ? draft.passed : [];
  return {
    passed,
    toggle: (itemId) => setDraft({ version, passed: toggled(passed, itemId) }),
  };
}

const photosOf = ({ defects, reservations }: DecisionValues): QueuedPhoto[] =>
  [...defects, ...reservations].flatMap(({ photos }) => photos);

function asDecision(stage: Stage, input: NewInspection, values: DecisionValues, newId: () => string): Command[] {
  const named = (findings: Finding[]): Finding[] => findings.map((finding) => ({ ...finding, id: newId() }));
  const body = { ...input, id: newId(), defects: named(input.defects), reservations: named(input.reservations) };
  return [{ type: 'inspect', projectId: stage.projectId, targetId: stage.id, body, photos: photosOf(values) }];
}

function asIssues(stage: Stage, input: NewInspection, values: DecisionValues, newId: () => string): Command[] {
  return [...input.defects, ...input.reservations].map(({ text, place, photoIds }) => ({
    type: 'raiseIssue',
    projectId: stage.projectId,
    targetId: newId(),
    photos: photosOf(values).filter(({ id }) => photoIds.includes(id)),
    body: {
      title: headline(place ? `${place}: ${text}` : text),
      description: text,
      category: 'defect',
      stageId: stage.id,
      photoIds,
    },
  }));
}

export interface Decision {
  form: DraftForm<DecisionValues>;
  /** Why the decision can no longer be made. What was found is then sent as ordinary issues. */
  obstacle: KnownProblem | null;
}

export function useDecision(stage: Stage, result: Inspection['result']): Decision {
  const [stageVersion] = useState(stage.version);
  const obstacle = whyNotDecide(stage, stageVersion);
  const form = useQueuedForm<DecisionValues, NewInspection>({
    draftKey: `${result}:${stage.id}`,
    schema: newInspection,
    editable: !obstacle,
    initial: { comment: '', defects: result === 'rejected' ? [blankFinding()] : [], reservations: [] },
    toInput: ({ comment, defects, reservations }) => ({
      result,
      stageVersion,
      comment: defects.length === 1 ? defects[0].text : comment,
      defects: defects.map(withPhotoIds),
      reservations: reservations.map(withPhotoIds),
    }),
    commands: (input, values, newId) => (obstacle ? asIssues : asDecision)(stage, input, values, newId),
  });
  // A blank defect, just begun from a checklist item, is not an earlier draft.
  const [written] = useState(() => result === 'accepted' || form.getValues('defects')?.every(isWritten));
  /** Findings that were begun and left blank go first, unless a report would then have none. */
  function submit(): void {
    const name = result === 'rejected' ? 'defects' : 'reservations';
    const findings = form.getValues(name).filter(isWritten);
    if (findings.length < form.getValues(name).length && (findings.length || result === 'accepted'))
      form.setValue(name, findings);
    form.submit();
  }
  return { form: { ...form, submit, restored: form.restored && written }, obstacle };
}
