import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { WaitingList } from '@/components/waiting/WaitingList';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { useCompanyWaiting, useOwnWaiting } from '@/hooks/useWaiting';

const InOwnProjects = (): ReactNode => <WaitingList {...useOwnWaiting()} />;
const InEveryProject = (): ReactNode => <WaitingList {...useCompanyWaiting()} />;

export default function Waiting(): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('common.tab.waiting')} subtitle={t('waiting.hint')}>
      {useMay('administer') ? <InEveryProject /> : <InOwnProjects />}
    </Screen>
  );
}
