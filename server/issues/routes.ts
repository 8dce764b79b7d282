import { randomUUID } from 'node:crypto';
import { movedIssue, raisedIssue, whyNotMoveIssue } from '@/domain/issueRules';
import { issueMove, newIssue, newMessage, type Issue } from '@/domain/issues';
import type { TextKey } from '@/locales';
import { reachProject, reachProjectOf } from '../access/projects';
import { route, type Call } from '../access/viewer';
import { Conditions } from '../db/conditions';
import { bodyOf, idOf } from '../http/input';
import { listPage, projectList } from '../http/lists';
import { enforce, found, Refusal } from '../http/refusal';
import { created, openRoute, type Route } from '../http/route';
import { notifyMembers } from '../notifications/notify';
import { attachPhotos } from '../photos/sql';
import { writeProject, type ProjectWrite } from '../writes/write';
import { insertIssue, insertMessage, issues, messages, storeIssueStatus } from './sql';

function notifyOfIssue(write: ProjectWrite, issue: Issue, title: TextKey): Promise<void> {
  return notifyMembers(write, 'all', {
    kind: 'issue',
    targetId: issue.id,
    words: (t) => ({ title: t(title, { name: write.by.displayName }), body: issue.title }),
  });
}

async function writeIssue<T>(call: Call, work: (write: ProjectWrite, issue: Issue) => Promise<T>): Promise<T> {
  return writeProject(call, await reachProjectOf(call, issues), async (write) =>
    work(write, found(await issues.byId(write.db, idOf(call)))),
  );
}

export const issueRoutes: Route[] = [
  openRoute('get', '/projects/:id/issues', projectList(issues)),

  route('post', '/projects/:id/issues', async (call) => {
    const raised = writeProject(call, await reachProject(call), async (write) => {
      const { id = randomUUID(), ...input } = bodyOf(call, newIssue);
      const issue = raisedIssue({ id, ...input }, write.project.id, write.by, write.now);
      await insertIssue(write, issue);
      await notifyOfIssue(write, issue, 'notices.issueRaised');
      return issue;
    });
    return created(call, raised);
  }),

  route('get', '/issues/:id', async (call) => {
    await reachProjectOf(call, issues);
    return issues.byId(call.service.db, idOf(call));
  }),

  route('post', '/issues/:id/status', (call) =>
    writeIssue(call, async (write, issue) => {
      const move = bodyOf(call, issueMove);
      enforce(whyNotMoveIssue(issue, move.status, write.by.role, new Date(write.now)));
      const moved = movedIssue(issue, move, write.by, write.now);
      await attachPhotos(write, move.photoIds, 'issue', issue);
      await storeIssueStatus(write, moved);
      await notifyOfIssue(write, issue, `notices.issue.${move.status}`);
      return moved;
    }),
  ),

  route('get', '/issues/:id/messages', async (call) => {
    await reachProjectOf(call, issues);
    return listPage(call, messages, new Conditions().and('issue_id = ?', idOf(call)));
  }),

  route('post', '/issues/:id/messages', (call) => {
    const message = writeIssue(call, async (write, issue) => {
      const input = bodyOf(call, newMessage);
      if (issue.status === 'closed') throw new Refusal('issue_closed');
      await notifyOfIssue(write, issue, 'notices.issueReply');
      return insertMessage(write, issue, input);
    });
    return created(call, message);
  }),
];
