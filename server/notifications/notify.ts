import type { Member } from '@/domain/projects';
import { membersOf } from '../projects/sql';
import type { ProjectWrite } from '../writes/write';
import type { Notice } from './deliver';

/** Tells a project's members, or those in one role, but never the one who did it. The house's name leads the body. */
export async function notifyMembers(
  write: ProjectWrite,
  role: Member['role'] | 'all',
  notice: Omit<Notice, 'userIds' | 'projectId'>,
): Promise<void> {
  const members = await membersOf(write.db, write.project.id);
  const readers = members.filter((member) => member.userId !== write.by.id && (role === 'all' || member.role === role));
  write.notices.push({
    ...notice,
    userIds: readers.map((member) => member.userId),
    projectId: write.project.id,
    words(t, locale) {
      const { title, body } = notice.words(t, locale);
      return { title, body: `${write.project.name} · ${body}` };
    },
  });
}
