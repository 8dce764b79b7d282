import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import type { Notification } from '@/domain/notifications';
import { useText } from '@/hooks/useText';
import { formatTime } from '@/utils/dates';
import { pathTo } from '@/utils/links';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function NoticeCard({ notice }: { notice: Notification }): ReactNode {
  const { t } = useText();
  const { kind, title, body, read, createdAt } = notice;
  return (
    <Card onPress={() => router.push(pathTo(notice))}>
      <Row top gap="m">
        <IconTile icon={kindIcons[kind]} tone={read ? 'neutral' : 'primary'} />
        <Column grow gap="none">
          <Text bold={!read}>{title}</Text>
          <Text size="small" muted numberOfLines={3}>
            {body}
          </Text>
          <Row>
            <Text size="caption" muted grow>
              {formatTime(createdAt)}
            </Text>
            {!read && <Pill tone="primary" label={t('common.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
