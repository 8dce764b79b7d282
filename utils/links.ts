import { target as targetSchema, type NotificationKind, type Target } from '@/domain/notifications';

/** The app's route for a record. */
export const pathTo = ({ kind, targetId }: Target): `/${NotificationKind}s/${string}` => `/${kind}s/${targetId}`;

/** The record that a link names, if it names one. */
export function targetOf(link: string): Target | undefined {
  const [, kind, targetId] = /\/([a-z]+)s\/([\w-]+)\/?(?:\?|$)/.exec(link) ?? [];
  return targetSchema.safeParse({ kind, targetId }).data;
}

export const linkTo = (target: Target): string => `saoek:/${pathTo(target)}`;
