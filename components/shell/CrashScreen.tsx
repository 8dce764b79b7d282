import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useText } from '@/hooks/useText';
import { AuthCard } from '../auth/AuthCard';
import { Button } from '../common/Button';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { diagnostics } = useSession();
  const { t } = useText();
  useEffect(() => {
    SplashScreen.hide();
    void diagnostics.report('crash', error);
  }, [diagnostics, error]);
  return (
    <AuthCard title={t('common.crashed')} hint={t('common.crashedHint')}>
      <Button icon="refresh" label={t('common.retry')} onPress={retry} />
    </AuthCard>
  );
}
