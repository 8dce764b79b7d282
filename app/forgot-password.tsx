import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AuthCard } from '@/components/auth/AuthCard';
import { NewPasswordField } from '@/components/auth/PasswordFields';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormFailure } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useForgotForm, useResetForm, type CodeRequest } from '@/hooks/useSignIn';
import { useText } from '@/hooks/useText';

function EnterCode({ accountId, sms }: CodeRequest): ReactNode {
  const { t } = useText();
  const form = useResetForm(accountId);
  return (
    <>
      {!sms && !accountId.includes('@') && <Notice text={t('auth.noSms')} />}
      <TextField form={form} name="code" holds="code" label={t('auth.code')} />
      <NewPasswordField form={form} name="newPassword" />
      <FormFailure form={form} />
      <Button label={t('auth.savePassword')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export default function ForgotPassword(): ReactNode {
  const { t } = useText();
  const [asked, setAsked] = useState<CodeRequest>();
  const form = useForgotForm(useLocalSearchParams<{ typed?: string }>().typed ?? '', setAsked);
  const back = (
    <Button
      small
      kind="plain"
      icon="arrow-back"
      label={t('auth.backToSignIn')}
      onPress={() => router.dismissTo('/sign-in')}
    />
  );
  return (
    <AuthCard
      title={t('auth.forgot')}
      hint={asked ? t('auth.codeSent', { accountId: asked.accountId }) : t('auth.forgotHint')}
      below={back}
    >
      {asked ? (
        <>
          <EnterCode {...asked} />
          <Button small kind="plain" label={t('auth.askAgain')} onPress={() => setAsked(undefined)} />
        </>
      ) : (
        <>
          <TextField last form={form} name="accountId" holds="accountId" label={t('auth.accountId')} />
          <FormFailure form={form} />
          <Button label={t('auth.sendCode')} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </AuthCard>
  );
}
