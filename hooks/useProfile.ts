import { toast } from 'sonner-native';
import { useSession } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { passwordInput, profileChange, user as userSchema, type Preferences, type User } from '@/domain/accounts';
import { formatPhone } from '@/utils/phone';
import { useAppForm, type AppForm } from './forms/useAppForm';
import { useDraftForm, type DraftForm } from './forms/useDraftForm';
import { goBack } from './navigation';
import { useAttempt } from './useFailure';
import { useQueue } from './useQueue';
import { useServerWrite } from './useServer';
import { useText } from './useText';
import { useUser } from './useUser';

export interface ContactValues {
  displayName: string;
  email: string;
  phone: string;
}

export const contactValues = (user?: User): ContactValues => ({
  displayName: user?.displayName ?? '',
  email: user?.email ?? '',
  phone: formatPhone(user?.phone ?? ''),
});

export function useProfileForm(): DraftForm<ContactValues & { currentPassword: string }> {
  const { t } = useText();
  const write = useServerWrite();
  return useDraftForm({
    draftKey: 'profile',
    schema: profileChange,
    initial: { ...contactValues(useUser()), currentPassword: '' },
    toInput: (values) => ({ ...values, currentPassword: values.currentPassword || undefined }),
    async save(body) {
      await write({ method: 'PATCH', path: '/me', body, answer: userSchema });
      toast.success(t('common.saved'));
      goBack();
    },
  });
}

/** After signing in with a temporary password, `currentPassword` starts filled in. */
export function usePasswordForm(onChanged?: () => void): AppForm<{ currentPassword: string; newPassword: string }> {
  const session = useSession();
  const workspace = useWorkspace();
  return useAppForm({
    schema: passwordInput,
    initial: { currentPassword: session.temporaryPassword, newPassword: '' },
    save: (input) => session.changePassword(workspace, input).then(onChanged),
  });
}

export function useSetPreferences(): (body: Preferences) => void {
  const queue = useQueue();
  const { id } = useUser();
  return (body) => queue({ type: 'setPreferences', targetId: id, body });
}

export function useSignOut(): () => void {
  const session = useSession();
  const attempt = useAttempt();
  return () => attempt(session.signOut());
}
