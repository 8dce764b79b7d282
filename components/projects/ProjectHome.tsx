import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { kindIcons } from '@/constants/looks';
import { isUpcoming } from '@/domain/appointmentRules';
import type { Project } from '@/domain/projects';
import { useNow } from '@/hooks/useNow';
import { useCounts, useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Page, Screen } from '../common/Screen';
import { SurveyBanners } from '../surveys/SurveyBanners';
import { NoUpdates, UpdateCard } from '../updates/Feed';
import { AddButton } from './AddButton';
import { ProjectSummary } from './ProjectSummary';
import { SectionTiles } from './SectionTiles';
import { WaitingAppointment, WaitingStages } from './WaitingOnYou';

const LATEST_UPDATES = 5;
const SEARCHED_FOR_A_PHOTO = 20;

function OpenIssues({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const {
    open = 0,
    acknowledged = 0,
    in_progress: underWay = 0,
    resolved = 0,
  } = useCounts('issue', { projectId }) ?? {};
  const count = open + acknowledged + underWay;
  const [title = t('projects.noOpenIssues'), detail] = [
    count > 0 && t('projects.openIssues', { count }),
    resolved > 0 && t('projects.resolvedIssues', { count: resolved }),
  ].filter((line) => line !== false);
  return (
    <Card>
      <ListRow
        icon={kindIcons.issue}
        tone={count ? 'waiting' : 'success'}
        title={title}
        detail={detail}
        onPress={() => router.push(`/projects/${projectId}/sections?tab=issue`)}
      />
    </Card>
  );
}

export function ProjectHome({ project }: { project: Project }): ReactNode {
  const { t } = useText();
  const now = useNow();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const projectId = project.id;
  const updates = useRecords('update', { projectId, limit: SEARCHED_FOR_A_PHOTO });
  const next = useRecords('appointment', { projectId })?.find((appointment) => isUpcoming(appointment, now));
  const seeAll = updates?.length !== 0 && (
    <Button
      small
      kind="plain"
      label={t('common.seeAll')}
      onPress={() => router.push(`/projects/${projectId}/sections?tab=update`)}
    />
  );
  return (
    <Screen
      title={project.name}
      subtitle={project.plotLabel}
      action={<AddButton projectId={projectId} section="update" />}
    >
      <Page ref={page}>
        <WaitingStages projectId={projectId} />
        <SurveyBanners projectId={projectId} answered={false} />
        <WaitingAppointment projectId={projectId} />
        <ProjectSummary project={project} photoId={updates?.flatMap((update) => update.photoIds).at(0)} />
        <SectionTiles projectId={projectId} />
        <OpenIssues projectId={projectId} />
        <SurveyBanners projectId={projectId} answered />
        {next && (
          <Section title={t('projects.nextAppointment')}>
            <AppointmentCard appointment={next} />
          </Section>
        )}
        <Section title={t('projects.latestUpdates')} aside={seeAll}>
          {updates?.slice(0, LATEST_UPDATES).map((update) => (
            <UpdateCard key={update.id} update={update} />
          ))}
          {updates?.length === 0 && <NoUpdates />}
        </Section>
      </Page>
    </Screen>
  );
}
