import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { may } from '@/domain/permissions';
import { useText } from '@/hooks/useText';
import { useUser } from '@/hooks/useUser';
import { Button } from '../common/Button';
import type { ProjectSection } from './SectionTiles';

const rights = { update: 'postUpdate', document: 'manageDocuments', appointment: 'manageAppointments' } as const;

/** Opens the form that adds to a section, for those who may. */
export function AddButton({ projectId, section }: { projectId: string; section: ProjectSection }): ReactNode {
  const { t } = useText();
  const { role } = useUser();
  if (section === 'stage' || section === 'photo' || (section !== 'issue' && !may(role, rights[section]))) return null;
  return (
    <Button
      small
      label={t(`projects.add.${section}`)}
      onPress={() => router.push(`/projects/${projectId}/new-${section}`)}
    />
  );
}
