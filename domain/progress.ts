import { bangkokDay, daysBetween } from './calendar';
import { sumMoney, type Money } from './money';
import type { Stage } from './stages';

/** Accepted weights, plus half the weight of the stage in progress, rounded down. */
export function progressPercent(stages: Pick<Stage, 'status' | 'weightPercent'>[]): number {
  const share = (status: Stage['status']): number => (status === 'accepted' ? 1 : status === 'in_progress' ? 0.5 : 0);
  return Math.floor(stages.reduce((sum, stage) => sum + stage.weightPercent * share(stage.status), 0));
}

/** Of stages in order: the earliest that is started and not yet accepted, else the next pending one. */
export function currentStage<S extends Pick<Stage, 'status'>>(stages: S[]): S | undefined {
  const unaccepted = stages.filter((stage) => stage.status !== 'accepted');
  return unaccepted.find((stage) => stage.status !== 'pending') ?? unaccepted[0];
}

/** The Bangkok dates on which work really began and was accepted. */
export function actualDates(stage: Stage): { start: string | null; end: string | null } {
  const start = stage.history.find((event) => event.kind === 'started');
  return { start: start ? bangkokDay(start.at) : null, end: stage.acceptedAt && bangkokDay(stage.acceptedAt) };
}

/** Days past the planned end. The clock stops when the work is offered, so the customer's own wait does not count. */
export function daysLate(stage: Stage, now: Date): number {
  if (!stage.plannedEndDate) return 0;
  const offered = stage.status === 'accepted' || stage.status === 'ready_for_inspection';
  const until = (offered && stage.history.findLast((event) => event.kind === 'ready')?.at) || now;
  return Math.max(0, daysBetween(stage.plannedEndDate, bangkokDay(until)));
}

export function stageTotals(stages: Stage[]): Record<'accepted' | 'awaiting' | 'toCome', Money> {
  const total = (...statuses: Stage['status'][]): Money =>
    sumMoney(stages.filter((stage) => statuses.includes(stage.status)).map((stage) => stage.amount));
  return {
    accepted: total('accepted'),
    awaiting: total('ready_for_inspection'),
    toCome: total('pending', 'in_progress', 'rework'),
  };
}
