import type { ReactNode } from 'react';
import { useReminderPermission } from '@/hooks/useNotices';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function RemindersBlocked(): ReactNode {
  const { t } = useText();
  const { blocked, openSettings } = useReminderPermission();
  if (!blocked) return null;
  return (
    <Notice icon="notifications-off" text={t('appointments.remindersBlocked')}>
      <Button small kind="plain" tone="waiting" label={t('common.openSettings')} onPress={openSettings} />
    </Notice>
  );
}
