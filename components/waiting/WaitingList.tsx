import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { kindIcons, projectLooks } from '@/constants/looks';
import { bangkokDay, daysBetween } from '@/domain/calendar';
import type { WaitingItem } from '@/domain/waiting';
import { useNow } from '@/hooks/useNow';
import type { ListReading } from '@/hooks/useServer';
import { useText } from '@/hooks/useText';
import { pathTo } from '@/utils/links';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { List } from '../common/List';
import { Pill } from '../common/Pill';
import { EmptyState } from '../common/States';
import { UnderlinedTabs } from '../common/Tabs';
import { Text } from '../common/Text';

const OVERDUE_DAYS = 7;
const sides = ['team', 'customer'] as const;

function WaitingCard({ item }: { item: WaitingItem }): ReactNode {
  const { t } = useText();
  const days = daysBetween(bangkokDay(item.since), bangkokDay(useNow()));
  return (
    <Card onPress={() => router.push(`${pathTo(item)}?projectId=${item.projectId}`)}>
      <Row top gap="m">
        <IconTile icon={kindIcons[item.kind]} />
        <Column grow gap="xs">
          <Text bold numberOfLines={2}>
            {item.title}
          </Text>
          <Column gap="none">
            <Text size="small" numberOfLines={1} ellipsizeMode="middle">
              {item.projectName}
            </Text>
            <Text size="caption" muted numberOfLines={1}>
              {item.plotLabel}
            </Text>
          </Column>
          <Row wrap gap="xs">
            <Pill tone="primary" label={t(`waiting.for.${item.waitsFor}`)} />
            <Pill
              icon="time"
              tone={days >= OVERDUE_DAYS ? 'danger' : 'neutral'}
              label={days > 0 ? t('waiting.days', { count: days }) : t('waiting.today')}
            />
            {item.onHold && <Pill {...projectLooks.on_hold} label={t('projects.status.on_hold')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function WaitingList({ items, ...reading }: Partial<ListReading<WaitingItem>>): ReactNode {
  const { t } = useText();
  const on = (side: WaitingItem['waitsOn']): WaitingItem[] => items?.filter(({ waitsOn }) => waitsOn === side) ?? [];
  const [side, setSide] = useState<WaitingItem['waitsOn']>('team');
  const options = optionsOf(sides, (each) => `${t(`waiting.on.${each}`)} (${on(each).length})`);
  return (
    <>
      <UnderlinedTabs label={t('common.tab.waiting')} options={options} value={side} onChange={setSide} />
      <List
        key={side}
        {...reading}
        items={items && on(side)}
        keyOf={({ targetId }) => targetId}

        row={(item) => <WaitingCard item={item} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('waiting.empty')}
            hint={t('waiting.emptyHint')}
          />
        }
      />
    </>
  );
}
