import type { Actor, Role } from './accounts';
import { DAY_MS } from './calendar';
import type { Issue, IssueMove, IssueStatus, NewIssue } from './issues';
import { limits } from './limits';
import { problem, type Problem } from './problem';

/** The team moves an issue forward along these, and may skip. The customer closes or reopens a resolved one. */
const teamSteps: IssueStatus[] = ['acknowledged', 'in_progress', 'resolved'];

export const isUnresolved = ({ status }: Pick<Issue, 'status'>): boolean =>
  status !== 'resolved' && status !== 'closed';

export function reopenDeadline(resolvedAt: string): Date {
  return new Date(Date.parse(resolvedAt) + limits.reopenDays * DAY_MS);
}

export function whyNotMoveIssue(
  issue: Pick<Issue, 'status' | 'resolvedAt'>,
  to: IssueStatus,
  role: Role,
  now: Date,
): Problem<'wrong_role' | 'issue_closed' | 'issue_moves_forward' | 'issue_not_resolved' | 'reopen_expired'> | null {
  const byTeam = role !== 'customer';
  if (teamSteps.includes(to) !== byTeam) return problem('wrong_role');
  if (issue.status === 'closed') return problem('issue_closed');
  if (byTeam) return teamSteps.indexOf(to) > teamSteps.indexOf(issue.status) ? null : problem('issue_moves_forward');
  if (issue.status !== 'resolved' || !issue.resolvedAt) return problem('issue_not_resolved');
  const tooLate = to === 'open' && now > reopenDeadline(issue.resolvedAt);
  return tooLate ? problem('reopen_expired', { days: limits.reopenDays }) : null;
}

export function raisedIssue(input: NewIssue & { id: string }, projectId: string, by: Actor, at: string): Issue {
  return {
    ...input,
    projectId,
    stageId: input.stageId ?? null,
    createdBy: by.id,
    status: 'open',
    inspectionId: null,
    checklistItemId: null,
    place: null,
    reservation: false,
    timeline: [{ status: 'open', at, byId: by.id, byName: by.displayName, note: null, photoIds: [] }],
    createdAt: at,
    resolvedAt: null,
  };
}

export function movedIssue(issue: Issue, { status, note, photoIds }: IssueMove, by: Actor, at: string): Issue {
  return {
    ...issue,
    status,
    timeline: [...issue.timeline, { status, at, byId: by.id, byName: by.displayName, note: note ?? null, photoIds }],
    resolvedAt: status === 'resolved' ? at : status === 'closed' ? issue.resolvedAt : null,
  };
}
