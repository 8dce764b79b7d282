/** How far a device has synced. */
export interface Position {
  epoch: string;
  surveys: number;
  profile: number;
  inbox: number;
  /** Revisions by project number. */
  projects: Map<number, number>;
}

/** A device that holds nothing. */
export const nowhere: Position = { epoch: '', surveys: -1, profile: -1, inbox: -1, projects: new Map() };

const FORM = /^([\w-]+)\.(\d+)\.(\d+)\.(\d+)((?:\.\d+-\d+)*)$/;

/** Reads `epoch.surveys.profile.inbox.number-revision…`. Anything else starts afresh. */
export function readCursor(cursor: string): Position {
  const parts = FORM.exec(cursor);
  if (!parts) return nowhere;
  const projects = [...parts[5].matchAll(/(\d+)-(\d+)/g)].map(([, number, revision]) => [+number, +revision] as const);
  return { epoch: parts[1], surveys: +parts[2], profile: +parts[3], inbox: +parts[4], projects: new Map(projects) };
}

export function writeCursor({ epoch, surveys, profile, inbox, projects }: Position): string {
  return [epoch, surveys, profile, inbox, ...[...projects].map((project) => project.join('-'))].join('.');
}

/** False after a restore from backup: the device has seen a history that the server no longer has. */
export function leadsTo(seen: Position, current: Position): boolean {
  return (
    seen.epoch === current.epoch &&
    seen.surveys <= current.surveys &&
    seen.profile <= current.profile &&
    seen.inbox <= current.inbox &&
    [...current.projects].every(([number, revision]) => (seen.projects.get(number) ?? 0) <= revision)
  );
}
