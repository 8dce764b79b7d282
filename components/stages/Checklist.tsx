import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/constants/theme';
import type { ChecklistItem, Stage } from '@/domain/stages';
import { useTick } from '@/hooks/useStageWork';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { IconButton } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { ItemVerdict } from '../inspections/ItemVerdict';
import { PhotoStrip } from '../photos/PhotoStrip';

function ItemText({ item }: { item: ChecklistItem }): ReactNode {
  const { t, instant } = useText();
  return (
    <Column grow gap="none">
      <Text>{item.text}</Text>
      <Text size="caption" muted>
        {item.doneAt ? dotted(item.doneByName, instant(item.doneAt)) : t('stages.notDone')}
      </Text>
    </Column>
  );
}

function TickableItem({ stage, item }: { stage: Stage; item: ChecklistItem }): ReactNode {
  const { t } = useText();
  const tick = useTick(stage, item);
  return (
    <Row>
      <Tap role="checkbox" aria-checked={item.done} aria-label={item.text} onPress={tick} style={styles.tickable}>
        <Icon icon={item.done ? 'checkbox' : 'square-outline'} tone={item.done ? 'success' : 'neutral'} size={28} />
        <ItemText item={item} />
      </Tap>
      <IconButton
        tone="primary"
        icon="camera-outline"
        label={t('stages.addEvidence', { item: item.text })}
        onPress={() => router.push(`/stages/${stage.id}/evidence?item=${item.id}`)}
      />
    </Row>
  );
}

export function Checklist({ stage, mode }: { stage: Stage; mode: 'read' | 'tick' | 'inspect' }): ReactNode {
  const { t } = useText();
  const { checklist } = stage;
  if (!checklist.length) return null;
  const done = checklist.filter((item) => item.done).length;
  return (
    <Section
      title={t('stages.checklist')}
      aside={
        <Text size="small" muted>
          {t('stages.doneOf', { done, total: checklist.length })}
        </Text>
      }
    >
      <Card>
        {checklist.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            {mode === 'tick' ? (
              <TickableItem stage={stage} item={item} />
            ) : (
              <Row gap="m">
                <Icon
                  icon={item.done ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={item.done ? 'success' : 'neutral'}
                  size={24}
                />
                <ItemText item={item} />
              </Row>
            )}
            <PhotoStrip ids={item.photoIds} />
            {mode === 'inspect' && <ItemVerdict stage={stage} item={item} />}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ tickable: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m } });
