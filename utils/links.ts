import type { NotificationKind, Target } from '@/domain/notifications';

/** The app's route for a record. */
export const pathTo = ({ kind, targetId }: Target): `/${NotificationKind}s/${string}` => `/${kind}s/${targetId}`;

export const linkTo = (target: Target): string => `saoek:/${pathTo(target)}`;
