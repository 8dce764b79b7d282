import { z } from 'zod';
import { id } from './fields';
import type { Issue } from './issues';
import { target } from './notifications';
import type { Project } from './projects';
import type { Stage } from './stages';

export const waitingItem = target.extend({
  projectId: id,
  projectName: z.string(),
  plotLabel: z.string(),
  onHold: z.boolean(),
  title: z.string(),
  waitsOn: z.enum(['customer', 'team']),
  waitsFor: z.enum(['inspection', 'rework', 'answer', 'fix', 'closing']),
  since: z.string(),
});
export type WaitingItem = z.infer<typeof waitingItem>;

type Wait = Pick<WaitingItem, 'waitsOn' | 'waitsFor'>;

export const stageWaits: Partial<Record<Stage['status'], Wait>> = {
  ready_for_inspection: { waitsOn: 'customer', waitsFor: 'inspection' },
  rework: { waitsOn: 'team', waitsFor: 'rework' },
};

export const issueWaits: Partial<Record<Issue['status'], Wait>> = {
  open: { waitsOn: 'team', waitsFor: 'answer' },
  acknowledged: { waitsOn: 'team', waitsFor: 'fix' },
  in_progress: { waitsOn: 'team', waitsFor: 'fix' },
  resolved: { waitsOn: 'customer', waitsFor: 'closing' },
};

/** What waits on whom across these projects, the longest wait first. */
export function waitingItems(projects: Project[], stages: Stage[], issues: Issue[]): WaitingItem[] {
  const houses = new Map(
    projects.map(({ name, plotLabel, status, ...project }) => [
      project.id,
      { projectName: name, plotLabel, onHold: status === 'on_hold' },
    ]),
  );
  const item = (kind: 'stage' | 'issue', record: Stage | Issue, wait?: Wait, since?: string): WaitingItem[] => {
    const { id: targetId, projectId, title } = record;
    const house = houses.get(projectId);
    return wait && since && house ? [{ kind, targetId, projectId, ...house, title, ...wait, since }] : [];
  };
  return [
    ...stages.flatMap((stage) => {
      const turned = stage.history.findLast(({ kind }) => kind === 'ready' || kind === 'rejected');
      return item('stage', stage, stageWaits[stage.status], turned?.at);
    }),
    ...issues.flatMap((issue) => {
      const turned = issue.timeline.findLast(({ status }) => status === 'open' || status === 'resolved');
      return item('issue', issue, issueWaits[issue.status], turned?.at);
    }),
  ].sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
}
