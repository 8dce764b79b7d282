import { money, percent } from '@/domain/fields';
import { amountsFromWeights, subtractMoney, sumMoney, type Money } from '@/domain/money';
import { isChecklistLocked } from '@/domain/stageRules';
import type { Stage } from '@/domain/stages';
import type { StageTemplate } from '@/domain/stageTemplates';
import { groupDigits } from '@/utils/amounts';

/** A stage as the admin types it. */
export interface StageValues extends Pick<Stage, 'title' | 'status' | 'plannedStartDate' | 'plannedEndDate'> {
  stageId?: string;
  amount: string;
  weightPercent: string;
  checklist: string[];
}

export interface ScheduleValues {
  contractTotal: string;
  stages: StageValues[];
}

export const blankStage: StageValues = {
  title: '',
  status: 'pending',
  amount: '',
  weightPercent: '',
  plannedStartDate: null,
  plannedEndDate: null,
  checklist: [],
};

export const fromTemplate = ({ stages }: StageTemplate): StageValues[] =>
  stages.map((stage) => ({ ...blankStage, ...stage, weightPercent: String(stage.weightPercent) }));

export const fromStage = ({ id, title, status, plannedStartDate, plannedEndDate, ...stage }: Stage): StageValues => ({
  stageId: id,
  title,
  status,
  plannedStartDate,
  plannedEndDate,
  amount: groupDigits(stage.amount),
  weightPercent: String(stage.weightPercent),
  checklist: stage.checklist.map(({ text }) => text),
});

/** The site moves on while an admin edits. What it has locked meanwhile goes back to how it is stored. */
export function caughtUp(typed: StageValues, stored: Stage[]): StageValues {
  const stage = stored.find(({ id }) => id === typed.stageId);
  if (!stage) return typed;
  const { status, checklist, title, amount, weightPercent } = fromStage(stage);
  return {
    ...typed,
    status,
    ...(isChecklistLocked(stage) && { checklist }),
    ...(status === 'accepted' && { title, amount, weightPercent }),
  };
}

const withoutBlankEnd = (lines: string[]): string[] => lines.slice(0, lines.findLastIndex((line) => line.trim()) + 1);

export const withPlans = (values: ScheduleValues): object => ({
  ...values,
  stages: values.stages.map((stage) => ({
    ...stage,
    id: stage.stageId,
    checklist: withoutBlankEnd(stage.checklist).map((text) => ({ text })),
  })),
});

const weightOf = (stage: StageValues): number => percent.safeParse(stage.weightPercent).data ?? 0;
export const amountOf = (typed: string): Money => money.safeParse(typed).data ?? '0.00';

/** Accepted stages keep their amounts. The others share what is left of the contract, by weight. */
export function withAmountsFromWeights({ contractTotal, stages }: ScheduleValues): StageValues[] {
  const accepted = scheduleTotals({ contractTotal, stages: stages.filter(({ status }) => status === 'accepted') });
  const left = subtractMoney(amountOf(contractTotal), accepted.amount);
  if (accepted.weight >= 100 || left.startsWith('-')) return stages;
  const weights = stages.map((stage) => (stage.status === 'accepted' ? 0 : weightOf(stage)));
  const amounts = amountsFromWeights(left, weights, 100 - accepted.weight);
  return stages.map((stage, index) =>
    stage.status === 'accepted' ? stage : { ...stage, amount: groupDigits(amounts[index]) },
  );
}

/** The running totals. What cannot be read yet counts as nothing. */
export function scheduleTotals({ contractTotal, stages }: ScheduleValues): {
  weight: number;
  amount: Money;
  excess: Money;
} {
  const amount = sumMoney(stages.map((stage) => amountOf(stage.amount)));
  const weight = stages.reduce((sum, stage) => sum + weightOf(stage), 0);
  return { weight, amount, excess: subtractMoney(amount, amountOf(contractTotal)) };
}
