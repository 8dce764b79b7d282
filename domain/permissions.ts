import type { Role } from './accounts';

const team: Role[] = ['staff', 'admin'];

const rolesByAction = {
  administer: ['admin'],
  postUpdate: team,
  workOnStage: team,
  manageDocuments: team,
  manageAppointments: team,
  inspect: ['customer'],
  answerAppointment: ['customer'],
  answerSurvey: ['customer'],
} satisfies Record<string, Role[]>;

export type Action = keyof typeof rolesByAction;

/** What a role may do within a project that the user can see. */
export function may(role: Role, action: Action): boolean {
  return rolesByAction[action].some((allowed) => allowed === role);
}
