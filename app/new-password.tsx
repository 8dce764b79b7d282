import { useState, type ReactNode } from 'react';
import { AuthCard } from '@/components/auth/AuthCard';
import { PasswordFields } from '@/components/auth/PasswordFields';
import { Button } from '@/components/common/Button';
import { FormFailure } from '@/components/form/FormPage';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { usePasswordForm, useSignOut } from '@/hooks/useProfile';
import { useUnsent } from '@/hooks/useOutbox';
import { useText } from '@/hooks/useText';

function NewPasswordCard(): ReactNode {
  const { t } = useText();
  const form = usePasswordForm();
  const signOut = useSignOut();
  const [known] = useState(() => form.getValues('currentPassword') !== '');
  // Signing out would wipe what this user queued before an admin reset their password.
  const leave = useUnsent().length === 0 && (
    <Button small kind="plain" label={t('profile.signOut')} onPress={signOut} />
  );
  return (
    <AuthCard title={t('auth.setPassword')} hint={t('auth.setPasswordHint')} below={leave}>
      <PasswordFields form={form} currentLabel={known ? undefined : t('auth.temporaryPassword')} />
      <FormFailure form={form} />
      <Button label={t('auth.savePassword')} busy={form.busy} onPress={form.submit} />
    </AuthCard>
  );
}

export default function NewPassword(): ReactNode {
  return (
    <WorkspaceProvider>
      <NewPasswordCard />
    </WorkspaceProvider>
  );
}
