import type { ReactNode } from 'react';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { useUnsent } from '@/hooks/useOutbox';
import { useText } from '@/hooks/useText';

export default function Unsent(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('outbox.heading')}>
      <List
        items={useUnsent()}
        row={(item) => <UnsentCard item={item} />}
        empty={
          <EmptyState icon="cloud-done-outline" tone="success" title={t('outbox.empty')} hint={t('outbox.emptyHint')} />
        }
      />
    </Screen>
  );
}
