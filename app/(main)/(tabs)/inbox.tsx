import type { ReactNode } from 'react';
import { IconButton } from '@/components/common/Button';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { NoticeCard } from '@/components/inbox/NoticeCard';
import { bangkokDay } from '@/domain/calendar';
import { useMarkRead, useUnread } from '@/hooks/useNotices';
import { usePagedRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';

export default function Inbox(): ReactNode {
  const { t, day } = useText();
  const count = useUnread();
  const markRead = useMarkRead();
  const readAll = count > 0 && (
    <IconButton tone="primary" icon="checkmark-done" label={t('inbox.readAll')} onPress={markRead} />
  );
  return (
    <Screen title={t('common.tab.inbox')} subtitle={count ? t('inbox.unread', { count }) : null} action={readAll}>
      <List
        {...usePagedRecords('notification')}
        headingOf={({ createdAt }) => day(bangkokDay(createdAt))}
        row={(notice) => <NoticeCard notice={notice} />}
        empty={<EmptyState icon="notifications-outline" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />}
      />
    </Screen>
  );
}
