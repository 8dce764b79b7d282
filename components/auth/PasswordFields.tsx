import type { ReactNode } from 'react';
import { limits } from '@/domain/limits';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import { TextField } from '../form/TextField';

interface Props {
  form: AppForm<{ currentPassword: string; newPassword: string }>;
  /** Without it, the current password is known and is not asked for. */
  currentLabel?: string;
}

export function PasswordFields({ form, currentLabel }: Props): ReactNode {
  const { t } = useText();
  return (
    <>
      {currentLabel ? <TextField form={form} name="currentPassword" holds="password" label={currentLabel} /> : null}
      <TextField
        last
        form={form}
        name="newPassword"
        holds="newPassword"
        label={t('auth.newPassword')}
        hint={t('problems.weak_password', { min: limits.passwordMin })}
      />
    </>
  );
}
