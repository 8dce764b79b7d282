import { readNotifications } from '@/domain/notifications';
import { route } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf } from '../http/input';
import { listPage } from '../http/lists';
import type { Route } from '../http/route';
import { topics } from '../sync/live';
import { transact } from '../writes/write';
import { markRead, notifications } from './sql';

export const notificationRoutes: Route[] = [
  route('get', '/notifications', (call) =>
    listPage(call, notifications, new Conditions().and('user_id = ?', call.viewer.id)),
  ),

  route('post', '/notifications/read', (call) =>
    transact(call.service, async (write) => {
      await markRead(write.db, call.viewer.id, bodyOf(call, readNotifications).ids);
      write.changed.add(topics.user(call.viewer.id));
    }),
  ),
];
