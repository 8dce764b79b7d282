import type { ReactNode } from 'react';
import type { Stage } from '@/domain/stages';
import { useNextStep } from '@/hooks/useStageWork';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Footer } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';

export type StagePart = 'checklist' | 'defects';

const partAtFault: Record<string, StagePart | undefined> = {
  checklist_incomplete: 'checklist',
  defects_open: 'defects',
};

export function StepButton({ stage, ...button }: { stage: Stage; disabled?: boolean; onPress: () => void }): ReactNode {
  const { t, stageName } = useText();
  const step = stage.status === 'pending' ? 'start' : 'ready';
  return (
    <ConfirmButton
      {...button}
      icon={step === 'start' ? 'play' : 'checkmark-done'}
      label={t(`stages.${step}.label`)}
      question={stageName(stage)}
      consequence={t(`stages.${step}.consequence`)}
    />
  );
}

/** Start or Mark ready. Where that is not possible yet, says what is missing and leads to it. */
export function TeamActions({ stage, onShow }: { stage: Stage; onShow: (part: StagePart) => void }): ReactNode {
  const { t, problem } = useText();
  const step = useNextStep(stage);
  if (!step) return null;
  const part = step.obstacle && partAtFault[step.obstacle.code];
  return (
    <Footer>
      {step.obstacle && (
        <Notice text={problem(step.obstacle)}>
          {part && <Button small kind="plain" tone="waiting" label={t('stages.show')} onPress={() => onShow(part)} />}
        </Notice>
      )}
      <StepButton stage={stage} disabled={step.obstacle !== null} onPress={step.take} />
    </Footer>
  );
}
