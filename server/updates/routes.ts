import { headline } from '@/domain/inspectionRules';
import { newUpdate } from '@/domain/updates';
import { reachProject } from '../access/projects';
import { route } from '../access/viewer';
import { bodyOf } from '../http/input';
import { projectList } from '../http/lists';
import { created, openRoute, type Route } from '../http/route';
import { notifyMembers } from '../notifications/notify';
import { writeProject } from '../writes/write';
import { insertUpdate, updates } from './sql';

export const updateRoutes: Route[] = [
  openRoute('get', '/projects/:id/updates', projectList(updates)),

  route('post', '/projects/:id/updates', async (call) => {
    const posted = writeProject(call, await reachProject(call, 'postUpdate'), async (write) => {
      const update = await insertUpdate(write, bodyOf(call, newUpdate));
      await notifyMembers(write, 'customer', {
        kind: 'update',
        targetId: update.id,
        words: (t) => ({ title: t('notices.update'), body: headline(update.text) }),
      });
      return update;
    });
    return created(call, posted);
  }),
];
