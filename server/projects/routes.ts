import { randomUUID } from 'node:crypto';
import { may } from '@/domain/permissions';
import { newProject, projectChange, whyNotSetStatus } from '@/domain/projects';
import { inVisibleProjects, reachProject } from '../access/projects';
import { adminRoute, route } from '../access/viewer';
import { users } from '../accounts/sql';
import { bodyOf, idOf, queryOf } from '../http/input';
import { listPage, searchQuery } from '../http/lists';
import { enforce, found, Refusal } from '../http/refusal';
import { created, type Route } from '../http/route';
import { planStages } from '../stages/planning';
import { stagesOf } from '../stages/sql';
import { sendAutomaticSurveys } from '../surveys/lifecycle';
import { lockProject, touchUser, writeOnce, writeProject } from '../writes/write';
import { deleteMember, insertMember, insertProject, membersOf, orByMember, projects, updateProject } from './sql';

export const projectRoutes: Route[] = [
  route('get', '/projects', (call) => {
    // Anyone else could search their way to another member's phone number.
    const within = may(call.viewer.role, 'administer') ? orByMember : undefined;
    return listPage(
      call,
      projects,
      inVisibleProjects(call.viewer, 'id').matching(queryOf(call, searchQuery).q, within),
    );
  }),

  adminRoute('post', '/projects', (call) => {
    const { id = randomUUID(), ...input } = bodyOf(call, newProject);
    const project = writeOnce(call, async (write) => {
      await insertProject(write.db, id, input, write.now);
      await planStages(await lockProject(write, id, call.viewer), input.stages);
      return projects.byId(write.db, id);
    });
    return created(call, project);
  }),

  route('get', '/projects/:id', async (call) => projects.byId(call.service.db, await reachProject(call))),

  route('patch', '/projects/:id', async (call) =>
    writeProject(call, await reachProject(call, 'administer'), async (write) => {
      const before = found(await projects.byId(write.db, write.project.id));
      const project = { ...before, ...bodyOf(call, projectChange) };
      if (project.plannedEndDate < project.startDate)
        throw new Refusal('end_before_start', { field: 'plannedEndDate' });
      enforce(whyNotSetStatus(project.status, await stagesOf(write)));
      if (project.status === 'handed_over' && before.status !== 'handed_over')
        await sendAutomaticSurveys(write, 'handover');
      return updateProject(write.db, project);
    }),
  ),

  route('get', '/projects/:id/members', async (call) => ({
    items: await membersOf(call.service.db, await reachProject(call, 'administer')),
    nextCursor: null,
  })),

  route('put', '/projects/:id/members/:userId', async (call) =>
    writeProject(call, await reachProject(call, 'administer'), async (write) => {
      const { id, role } = found(await users.byId(write.db, idOf(call, 'userId')));
      if (role === 'admin') throw new Refusal('admin_not_member');
      await insertMember(write, id, role);
      await touchUser(write, id);
    }),
  ),

  route('delete', '/projects/:id/members/:userId', async (call) =>
    writeProject(call, await reachProject(call, 'administer'), async (write) => {
      await touchUser(write, idOf(call, 'userId'));
      await deleteMember(write, idOf(call, 'userId'));
    }),
  ),
];
