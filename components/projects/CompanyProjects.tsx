import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTwoPanes } from '@/constants/styles';
import { useAllProjects } from '@/hooks/admin/useProjectAdmin';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { List } from '../common/List';
import { EmptyState, NoMatches } from '../common/States';
import { SearchBox } from '../form/Input';
import { ProjectCard } from './ProjectCard';

/** An admin's project list: every house, searched and paged on the server. */
export function CompanyProjects(): ReactNode {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const none = (
    <EmptyState icon="home-outline" title={t('admin.noProjects')} hint={t('admin.noProjectsHint')}>
      <Button icon="add" label={t('admin.newProject')} onPress={() => router.push('/manage?kind=newProject')} />
    </EmptyState>
  );
  return (
    <List
      {...useAllProjects(query)}
      columns={useTwoPanes() ? 2 : 1}
      header={<SearchBox label={t('admin.searchProjects')} value={query} onChange={setQuery} />}
      row={(project) => <ProjectCard project={project} />}
      empty={query ? <NoMatches /> : none}
    />
  );
}
