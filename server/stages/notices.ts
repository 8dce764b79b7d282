import type { Stage } from '@/domain/stages';
import { notifyMembers } from '../notifications/notify';
import type { ProjectWrite } from '../writes/write';

const events = {
  stageStarted: { to: 'customer', byMail: false },
  stageRepriced: { to: 'customer', byMail: false },
  stageReady: { to: 'customer', byMail: true },
  accepted: { to: 'all', byMail: true },
  rejected: { to: 'all', byMail: true },
} as const;

export function notifyOfStage(
  write: ProjectWrite,
  { id, order, title }: Stage,
  event: keyof typeof events,
): Promise<void> {
  return notifyMembers(write, events[event].to, {
    kind: 'stage',
    targetId: id,
    byMail: events[event].byMail,
    words: (t) => ({
      title: t(`notices.${event}`, { name: write.by.displayName }),
      body: t('notices.stage', { order, title }),
    }),
  });
}
