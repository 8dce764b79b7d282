import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { projectLooks, stageLooks } from '@/constants/looks';
import { radius, space } from '@/constants/theme';
import type { Project } from '@/domain/projects';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Tap } from '../common/Tap';
import { PhotoPicture } from '../photos/Picture';
import { ProgressBar } from './ProgressBar';

/** How the house is, at a glance. */
export function ProjectSummary({ project, photoId }: { project: Project; photoId?: string }): ReactNode {
  const { t, day, stageName } = useText();
  const { id: projectId, status, currentStage: stage } = project;
  return (
    <Card style={styles.card}>
      {photoId ? (
        <Tap onPress={() => router.push({ pathname: '/viewer', params: { projectId, start: photoId } })}>
          <PhotoPicture full id={photoId} label={t('photos.latest')} style={styles.photo} />
        </Tap>
      ) : null}
      <Column style={styles.facts}>
        {status !== 'active' && <Pill {...projectLooks[status]} label={t(`projects.status.${status}`)} />}
        <ProgressBar project={project} />
        {stage ? (
          <ListRow
            {...stageLooks[stage.status]}
            label={`${t('projects.currentStage')} · ${t(`stages.status.${stage.status}`)}`}
            title={stageName(stage)}
            onPress={() => router.push(`/stages/${stage.id}`)}
          />
        ) : (
          <ListRow {...stageLooks.accepted} title={t('projects.allAccepted')} />
        )}
        {status !== 'handed_over' && (
          <ListRow icon="flag-outline" label={t('projects.plannedEnd')} title={day(project.plannedEndDate)} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radius.xl },
  photo: { aspectRatio: 2, borderRadius: 0 },
  facts: { padding: space.l, paddingTop: space.m },
});
