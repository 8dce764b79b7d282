import { router, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Look } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { useUnsent } from '@/hooks/useOutbox';
import { useKept } from '@/hooks/useStore';
import { useOnline, useRefresh } from '@/hooks/useSync';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

function Strip({ icon, tone, text, children }: Look & { text: string; children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="none" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Tap style={styles.message} onPress={() => router.navigate('/unsent')}>
        <Icon icon={icon} tone={tone} size={18} />
        <Text size="caption" tone={tone} grow>
          {text}
        </Text>
      </Tap>
      {children}
    </Row>
  );
}

function OfflineStrip({ waiting }: { waiting: number }): ReactNode {
  const { t, instant } = useText();
  const syncedAt = useKept('syncedAt');
  const { refreshing, onRefresh } = useRefresh();
  const state = dotted(t('outbox.offline'), waiting > 0 && t('outbox.waiting', { count: waiting }));
  return (
    <Strip
      icon="cloud-offline"
      tone="waiting"
      text={syncedAt ? `${state}\n${t('outbox.syncedAt', { at: instant(syncedAt) })}` : state}
    >
      <Button small kind="plain" tone="waiting" label={t('common.retry')} busy={refreshing} onPress={onRefresh} />
    </Strip>
  );
}

/** Says that the server is out of reach, or that something was not sent. */
export function SyncBanner(): ReactNode {
  const { t } = useText();
  const online = useOnline();
  const unsent = useUnsent();
  const alreadyThere = useRoute().name === 'unsent';
  const refused = unsent.filter(({ state }) => state === 'refused').length;
  return (
    <>
      {!online && <OfflineStrip waiting={unsent.length - refused} />}
      {refused > 0 && !alreadyThere && (
        <Strip icon="alert-circle" tone="danger" text={t('outbox.refused', { count: refused })}>
          <Icon icon="chevron-forward" tone="danger" size={18} />
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.l, paddingRight: space.s },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs },
});
