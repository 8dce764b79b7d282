import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stageLooks } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { radius } from '@/constants/theme';
import type { Project } from '@/domain/projects';
import type { StageStatus } from '@/domain/stages';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { Column, Row } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const HEIGHT = 10;

const filled: Record<StageStatus, `${number}%`> = {
  pending: '0%',
  in_progress: '50%',
  ready_for_inspection: '100%',
  rework: '100%',
  accepted: '100%',
};

/** A segment a stage. Work that awaits inspection or rework earns no percent, so it is drawn and labelled instead. */
export function ProgressBar({ project: { id, progressPercent } }: { project: Project }): ReactNode {
  const { colors, tones } = useTheme();
  const { t } = useText();
  const inspects = useMay('inspect');
  const stages = useRecords('stage', { projectId: id }) ?? [];
  const weightOf = (status: StageStatus): number =>
    stages.reduce((sum, stage) => sum + (stage.status === status ? stage.weightPercent : 0), 0);
  const [awaiting, rework] = [weightOf('ready_for_inspection'), weightOf('rework')];
  return (
    <Column gap="s">
      <Row>
        <Text size="small" muted grow>
          {t('projects.progress')}
        </Text>
        <Text size="title" bold tone="primary">{`${progressPercent}%`}</Text>
      </Row>
      <View style={styles.bar}>
        {/* An admin's device does not hold the stages of a project that they have not opened. */}
        {!stages.length && <Meter tone="success" share={progressPercent / 100} height={HEIGHT} />}
        {stages.map((stage) => (
          <View key={stage.id} style={{ flex: stage.weightPercent, backgroundColor: colors.border }}>
            <View
              style={{
                flex: 1,
                width: filled[stage.status],
                backgroundColor: tones[stageLooks[stage.status].tone].fill,
              }}
            />
          </View>
        ))}
      </View>
      {awaiting + rework > 0 && (
        <Row wrap>
          {awaiting > 0 && (
            <Pill
              {...stageLooks.ready_for_inspection}
              label={t(inspects ? 'projects.awaitingYou' : 'projects.awaiting', { percent: awaiting })}
            />
          )}
          {rework > 0 && <Pill {...stageLooks.rework} label={t('projects.inRework', { percent: rework })} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: HEIGHT, overflow: 'hidden', borderRadius: radius.round },
});
