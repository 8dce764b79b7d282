import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { limits } from '@/domain/limits';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { useText } from '@/hooks/useText';
import type { FieldProps } from '../form/Field';
import { TextField } from '../form/TextField';

export function NewPasswordField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactNode {
  const { t } = useText();
  const hint = t('problems.weak_password', { min: limits.passwordMin });
  return <TextField {...field} last holds="newPassword" label={t('auth.newPassword')} hint={hint} />;
}

interface Props {
  form: AppForm<{ currentPassword: string; newPassword: string }>;
  /** Without it, the current password is known and is not asked for. */
  currentLabel?: string;
}

export function PasswordFields({ form, currentLabel }: Props): ReactNode {
  return (
    <>
      {currentLabel ? <TextField form={form} name="currentPassword" holds="password" label={currentLabel} /> : null}
      <NewPasswordField form={form} name="newPassword" />
    </>
  );
}
