import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { projectLooks, type IconName } from '@/constants/looks';
import { themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import type { Project } from '@/domain/projects';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { ProgressBar } from './ProgressBar';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} size={32} />
      <Text size="small" grow>
        {text}
      </Text>
    </Row>
  );
}

export function ProjectCard({ project }: { project: Project }): ReactNode {
  const styles = useStyles();
  const { t, stageName } = useText();
  const { id, name, status, plotLabel, currentStage } = project;
  return (
    <Card style={styles.card} onPress={() => router.push(`/projects/${id}`)}>
      <View style={styles.strip} />
      <Row wrap>
        <Text size="heading" bold style={styles.name}>
          {name}
        </Text>
        <Pill {...projectLooks[status]} label={t(`projects.status.${status}`)} />
      </Row>
      <Column gap="s">
        <Fact icon="location-outline" text={plotLabel} />
        <Fact icon="layers-outline" text={currentStage ? stageName(currentStage) : t('projects.allAccepted')} />
      </Column>
      <ProgressBar project={project} />
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  card: { overflow: 'hidden', paddingVertical: space.l + space.xs, borderRadius: radius.xl },
  name: { flexGrow: 1, maxWidth: '100%' },
  strip: { position: 'absolute', top: 0, left: 0, right: 0, height: space.xs, backgroundColor: tones.primary.fill },
}));
