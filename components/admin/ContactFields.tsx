import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { AppForm } from '@/hooks/forms/useAppForm';
import type { ContactValues } from '@/hooks/useProfile';
import { useText } from '@/hooks/useText';
import { TextField } from '../form/TextField';

export function ContactFields<Values extends ContactValues>({ form }: { form: AppForm<Values> }): ReactNode {
  const { t } = useText();
  const path = (name: keyof ContactValues): Path<Values> => name as Path<Values>;
  return (
    <>
      <TextField form={form} name={path('displayName')} label={t('profile.name')} />
      <TextField form={form} name={path('email')} holds="email" label={t('profile.email')} />
      <TextField
        form={form}
        name={path('phone')}
        holds="phone"
        label={t('profile.phone')}
        hint={t('profile.contactHint')}
      />
    </>
  );
}
