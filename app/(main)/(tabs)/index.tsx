import type { ReactNode } from 'react';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { CompanyProjects } from '@/components/projects/CompanyProjects';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { ProjectHome } from '@/components/projects/ProjectHome';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay, useUser } from '@/hooks/useUser';

const busiestFirst = ['active', 'on_hold', 'handed_over'] as const;

export default function Home(): ReactNode {
  const { t } = useText();
  const { displayName } = useUser();
  const isAdmin = useMay('administer');
  const projects = useRecords('project');
  if (!isAdmin && projects?.length === 1) return <ProjectHome project={projects[0]} />;
  return (
    <Screen title={t('projects.heading')} subtitle={displayName}>
      {isAdmin ? (
        <CompanyProjects />
      ) : (
        <List
          items={projects && busiestFirst.flatMap((wanted) => projects.filter(({ status }) => status === wanted))}
          row={(project) => <ProjectCard project={project} />}
          empty={<EmptyState icon="home-outline" title={t('projects.empty')} hint={t('projects.emptyHint')} />}
        />
      )}
    </Screen>
  );
}
