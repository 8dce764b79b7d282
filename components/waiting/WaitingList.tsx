import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { bangkokDay, daysBetween } from '@/domain/calendar';
import type { WaitingItem } from '@/domain/waiting';
import { useNow } from '@/hooks/useNow';
import type { ListReading } from '@/hooks/useServer';
import { useText } from '@/hooks/useText';
import { pathTo } from '@/utils/links';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { List } from '../common/List';
import { Pill } from '../common/Pill';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';

const OVERDUE_DAYS = 7;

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
          <Text size="small" muted numberOfLines={1}>
            {item.projectName}
          </Text>
          <Row wrap gap="xs">
            <Pill tone="primary" label={t(`waiting.for.${item.waitsFor}`)} />
            <Pill
              icon="time"
              tone={days >= OVERDUE_DAYS ? 'danger' : 'neutral'}
              label={days > 0 ? t('waiting.days', { count: days }) : t('waiting.today')}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function WaitingList({ items, ...reading }: Partial<ListReading<WaitingItem>>): ReactNode {
  const { t } = useText();
  const on = (side: WaitingItem['waitsOn']): WaitingItem[] => items?.filter(({ waitsOn }) => waitsOn === side) ?? [];
  const sides = { team: on('team'), customer: on('customer') };
  return (
    <List
      {...reading}
      items={items && [...sides.team, ...sides.customer]}
      keyOf={({ targetId }) => targetId}
      headingOf={({ waitsOn }) => `${t(`waiting.on.${waitsOn}`)} (${sides[waitsOn].length})`}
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
  );
}
