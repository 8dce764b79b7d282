import { useState } from 'react';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Answer, Survey } from '@/domain/surveys';
import { useDraft } from './forms/useDraftForm';
import { feelSuccess } from './forms/useQueuedForm';
import { useAttempt } from './useFailure';

/** Step 0 is the introduction, then comes a step for each question, then the review. */
export interface SurveyProgress {
  step: number;
  answers: Answer[];
}

export const notBegun: SurveyProgress = { step: 0, answers: [] };

interface Answering {
  progress: SurveyProgress;
  onProgress: (progress: SurveyProgress) => void;
  onSubmit: () => void;
  /** True from the moment that the answers are submitted on this screen. */
  justSent: boolean;
}

export function useSurveyAnswers({ id: targetId }: Survey): Answering {
  const { outbox } = useWorkspace();
  const { newId } = usePorts().device;
  const attempt = useAttempt();
  const draftKey = `survey:${targetId}`;
  const [progress = notBegun, onProgress] = useDraft<SurveyProgress>(draftKey);
  const [justSent, setJustSent] = useState(false);

  function onSubmit(): void {
    setJustSent(true);
    const queued = outbox.add(
      [{ type: 'respond', targetId, body: { id: newId(), answers: progress.answers } }],
      draftKey,
    );
    queued.then(feelSuccess, () => setJustSent(false));
    attempt(queued);
  }

  return { progress, onProgress, onSubmit, justSent };
}
