import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RemindersBlocked } from '@/components/appointments/RemindersBlocked';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { Avatar } from '@/components/common/Avatar';
import { Card, Section } from '@/components/common/Card';
import { ListRow, SwitchRow } from '@/components/common/ListRow';
import { Page, Screen } from '@/components/common/Screen';
import { ConfirmButton } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { kindIcons } from '@/constants/looks';
import { notificationKind } from '@/domain/notifications';
import { useUnsent } from '@/hooks/useOutbox';
import { useSetPreferences, useSignOut } from '@/hooks/useProfile';
import { useText } from '@/hooks/useText';
import { useUser } from '@/hooks/useUser';
import { toggled } from '@/utils/lists';
import { formatPhone } from '@/utils/phone';

export default function Profile(): ReactNode {
  const { t } = useText();
  const { displayName, role, email, phone, mutedKinds } = useUser();
  const [prefer, signOut] = [useSetPreferences(), useSignOut()];
  const count = useUnsent().length;
  return (
    <Screen title={t('common.tab.profile')}>
      <Page>
        <Card>
          <ListRow
            leading={<Avatar name={displayName} role={role} size={56} />}
            label={t(`common.role.${role}`)}
            title={displayName}
            detail={[email, phone && formatPhone(phone)].filter(Boolean).join('\n')}
            onPress={() => router.push('/account')}
          />
        </Card>
        <Card>
          <ListRow
            icon="lock-closed-outline"
            title={t('profile.changePassword')}
            onPress={() => router.push('/password')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('documents.storage')}
            onPress={() => router.push('/storage')}
          />
          <ListRow
            icon="cloud-upload-outline"
            title={count ? `${t('outbox.heading')} (${count})` : t('outbox.heading')}
            onPress={() => router.push('/unsent')}
          />
        </Card>
        <Section title={t('profile.language')}>
          <LanguageChips onChange={(locale) => prefer({ locale })} />
        </Section>
        <Section title={t('profile.notifications')}>
          <RemindersBlocked />
          <Card>
            {notificationKind.options.map((kind) => (
              <SwitchRow
                key={kind}
                icon={kindIcons[kind]}
                title={t(`profile.kind.${kind}`)}
                value={!mutedKinds.includes(kind)}
                onChange={() => prefer({ mutedKinds: toggled(mutedKinds, kind) })}
              />
            ))}
          </Card>
          <Text size="caption" muted>
            {t('profile.notificationsHint')}
          </Text>
        </Section>
        <ConfirmButton
          kind="outline"
          tone="danger"
          icon="log-out-outline"
          label={t('profile.signOut')}
          question={t('profile.signOutQuestion')}
          consequence={count ? t('profile.signOutUnsent', { count }) : t('profile.signOutHint')}
          onPress={signOut}
        />
      </Page>
    </Screen>
  );
}
