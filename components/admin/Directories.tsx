import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { projectLooks, surveyLooks } from '@/constants/looks';
import { wordingIn } from '@/domain/surveyRules';
import { surveyTemplate } from '@/domain/surveys';
import { usePeople } from '@/hooks/admin/usePeople';
import { useAllProjects } from '@/hooks/admin/useProjectAdmin';
import { useFollowUps } from '@/hooks/admin/useResults';
import { useAllSurveys, usePhaseOf } from '@/hooks/admin/useSurveyAdmin';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { formatPhone } from '@/utils/phone';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { IconTile } from '../common/Icon';
import { List } from '../common/List';
import { Pill } from '../common/Pill';
import { EmptyState, NoMatches } from '../common/States';
import { SearchBox } from '../form/Input';
import { DirectoryRow } from './DirectoryRow';
import type { DirectoryProps, Searching } from './panes';

export function ProjectDirectory({ query, setQuery, ...props }: DirectoryProps & Searching): ReactNode {
  const { t } = useText();
  return (
    <List
      {...useAllProjects(query)}
      header={
        <>
          <Button icon="add" label={t('admin.newProject')} onPress={() => props.show({ kind: 'newProject' })} />
          <SearchBox label={t('admin.searchProjects')} value={query} onChange={setQuery} />
        </>
      }
      row={({ id, name, plotLabel, status, progressPercent }) => (
        <DirectoryRow
          {...props}
          pane={{ kind: 'project', id }}
          leading={<IconTile {...projectLooks[status]} />}
          title={name}
          detail={dotted(`${progressPercent}%`, t(`projects.status.${status}`), plotLabel)}
        />
      )}
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState icon="home-outline" title={t('admin.noProjects')} hint={t('admin.noProjectsHint')} />
        )
      }
    />
  );
}

export function PeopleDirectory({ query, setQuery, ...props }: DirectoryProps & Searching): ReactNode {
  const { t } = useText();
  return (
    <List
      {...usePeople(query)}
      header={
        <>
          <Button icon="add" label={t('admin.newPerson')} onPress={() => props.show({ kind: 'newPerson' })} />
          <SearchBox label={t('admin.searchPeople')} value={query} onChange={setQuery} />
        </>
      }
      row={({ id, displayName, role, email, phone, active }) => (
        <DirectoryRow
          {...props}
          pane={{ kind: 'person', id }}
          leading={<Avatar name={displayName} role={role} />}
          title={displayName}
          detail={dotted(t(`common.role.${role}`), email ?? formatPhone(phone ?? ''))}
        >
          {!active && <Pill icon="ban" tone="danger" label={t('admin.disabled')} />}
        </DirectoryRow>
      )}
      empty={<NoMatches />}
    />
  );
}

export function SurveyDirectory(props: DirectoryProps): ReactNode {
  const { t, locale } = useText();
  const phaseOf = usePhaseOf();
  const waiting = useFollowUps(false).items?.length;
  const header = (
    <>
      <Button icon="add" label={t('builder.new')} onPress={() => router.push('/survey-builder')} />
      <DirectoryRow
        {...props}
        pane={{ kind: 'followUps' }}
        leading={<IconTile icon="call-outline" tone={waiting ? 'danger' : 'success'} />}
        title={t('results.followUps')}
        detail={t(waiting ? 'results.followUpsWaiting' : 'results.noFollowUps')}
      />
      {surveyTemplate.options.map((id) => (
        <DirectoryRow
          {...props}
          key={id}
          pane={{ kind: 'template', id }}
          leading={<IconTile icon="stats-chart-outline" />}
          title={t(`results.template.${id}`)}
          detail={t('results.templateHint')}
        />
      ))}
    </>
  );
  return (
    <List
      {...useAllSurveys()}
      header={header}
      headingOf={() => t('admin.allSurveys')}
      row={(survey) => {
        const phase = phaseOf(survey);
        return (
          <DirectoryRow
            {...props}
            pane={{ kind: 'survey', id: survey.id }}
            leading={<IconTile {...surveyLooks[phase]} />}
            title={wordingIn(survey, locale).title}
            detail={dotted(t(`surveys.phase.${phase}`), survey.projectName ?? t('builder.everyCustomer'))}
          />
        );
      }}
      empty={<EmptyState icon="star-outline" title={t('admin.noSurveys')} hint={t('admin.noSurveysHint')} />}
    />
  );
}
