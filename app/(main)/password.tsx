import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { PasswordFields } from '@/components/auth/PasswordFields';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { FormPage } from '@/components/form/FormPage';
import { goBack } from '@/hooks/navigation';
import { usePasswordForm } from '@/hooks/useProfile';
import { useText } from '@/hooks/useText';

export default function Password(): ReactNode {
  const { t } = useText();
  const form = usePasswordForm(() => {
    toast.success(t('profile.passwordChanged'));
    goBack();
  });
  return (
    <Screen title={t('profile.changePassword')}>
      <FormPage form={form} submit={{ label: t('auth.savePassword') }}>
        <PasswordFields form={form} currentLabel={t('auth.currentPassword')} />
        <Notice tone="primary" text={t('profile.otherDevices')} />
      </FormPage>
    </Screen>
  );
}
