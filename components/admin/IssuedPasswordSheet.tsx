import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import type { IssuedPassword } from '@/domain/accounts';
import { useAttempt } from '@/hooks/useFailure';
import { useText } from '@/hooks/useText';
import { translators } from '@/locales';
import { formatPhone } from '@/utils/phone';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Shows a temporary password, the only time that anyone can read it. */
export function IssuedPasswordSheet({
  issued: { user, temporaryPassword: password },
  onClose,
}: {
  issued: IssuedPassword;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const attempt = useAttempt();
  const [copied, setCopied] = useState(false);
  const accountId = user.email ?? formatPhone(user.phone ?? '');
  if (!password) {
    return (
      <Sheet title={user.displayName} onClose={onClose}>
        <Notice text={t('admin.passwordLost')} />
      </Sheet>
    );
  }
  const copy = (): void =>
    attempt(setStringAsync(translators[user.locale]('admin.invitation', { accountId, password })).then(setCopied));
  return (
    <Sheet
      title={user.displayName}
      onClose={onClose}
      insistent
      closeLabel={t('common.done')}
      confirm={{
        icon: copied ? 'checkmark' : 'copy-outline',
        label: t(copied ? 'admin.copied' : 'admin.copy'),
        onPress: copy,
      }}
    >
      <Card>
        <ListRow icon="person-outline" label={t('auth.accountId')} title={accountId} />
        <ListRow icon="key-outline" label={t('auth.temporaryPassword')} title={password} />
      </Card>
      <Text size="small" muted>
        {t('admin.shownOnce')}
      </Text>
    </Sheet>
  );
}
