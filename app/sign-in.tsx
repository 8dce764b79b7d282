import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthCard } from '@/components/auth/AuthCard';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/form/TextField';
import { useSessionState } from '@/contexts/SessionContext';
import { useChooseLanguage, useSignInForm } from '@/hooks/useSignIn';
import { useText } from '@/hooks/useText';

export default function SignIn(): ReactNode {
  const { t } = useText();
  const form = useSignInForm();
  const session = useSessionState();
  const message =
    form.failure ?? (session.status === 'signedOut' && session.ending && t(`auth.ended.${session.ending}`));
  const forgot = (): void =>
    router.push({ pathname: '/forgot-password', params: { typed: form.getValues('accountId') } });
  return (
    <AuthCard
      title={t('common.appName')}
      hint={t('auth.tagline')}
      below={<LanguageChips onChange={useChooseLanguage()} />}
    >
      <TextField form={form} name="accountId" holds="accountId" label={t('auth.accountId')} />
      <TextField last form={form} name="password" holds="password" label={t('auth.password')} />
      {message ? <Notice tone="danger" text={message} /> : null}
      <Button label={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
      <Button small kind="plain" label={t('auth.forgot')} onPress={forgot} />
    </AuthCard>
  );
}
