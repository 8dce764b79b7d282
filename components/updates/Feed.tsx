import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { bangkokDay } from '@/domain/calendar';
import { usePagedRecords, type Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { List } from '../common/List';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AuthorLine } from './AuthorLine';

export function UpdateCard({ update }: { update: Local<'update'> }): ReactNode {
  return (
    <Card onPress={() => router.push(`/updates/${update.id}`)}>
      <AuthorLine post={update} />
      <Text numberOfLines={4}>{update.text}</Text>
      <PhotoStrip still ids={update.photoIds} columns={update.photoIds.length > 2 ? 3 : 2} />
    </Card>
  );
}

export function NoUpdates(): ReactNode {
  const { t } = useText();
  return <EmptyState icon={kindIcons.update} title={t('updates.empty')} hint={t('updates.emptyHint')} />;
}

export function Feed({ projectId }: { projectId: string }): ReactNode {
  const { day } = useText();
  return (
    <List
      {...usePagedRecords('update', { projectId })}
      headingOf={({ createdAt }) => day(bangkokDay(createdAt))}
      row={(update) => <UpdateCard update={update} />}
      empty={<NoUpdates />}
    />
  );
}
