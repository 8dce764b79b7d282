import type { ReactNode } from 'react';
import { ContactFields } from '@/components/admin/ContactFields';
import { Screen } from '@/components/common/Screen';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useProfileForm } from '@/hooks/useProfile';
import { useText } from '@/hooks/useText';

export default function Account(): ReactNode {
  const { t } = useText();
  const form = useProfileForm();
  return (
    <Screen title={t('profile.details')}>
      <FormPage form={form} submit={{ label: t('common.save') }}>
        <ContactFields form={form} />
        <TextField
          last
          form={form}
          name="currentPassword"
          holds="password"
          label={t('auth.currentPassword')}
          hint={t('profile.passwordHint')}
        />
      </FormPage>
    </Screen>
  );
}
