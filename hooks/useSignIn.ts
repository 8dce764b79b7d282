import { useSyncExternalStore } from 'react';
import { useSession, useSessionState } from '@/contexts/SessionContext';
import { forgotInput, resetInput, signInInput, type Locale } from '@/domain/accounts';
import { useAppForm, type AppForm } from './forms/useAppForm';

const never = (): (() => void) => () => undefined;

/** Which part of the app may show. */
export function useAccess(): 'loading' | 'signedOut' | 'newPassword' | 'signedIn' {
  const { status, workspace } = useSessionState();
  const mustChange = useSyncExternalStore(
    workspace?.user.subscribe ?? never,
    () => workspace?.user.get().mustChangePassword,
  );
  return mustChange ? 'newPassword' : status;
}

export function useChooseLanguage(): (locale: Locale) => void {
  const session = useSession();
  return (locale) => session.locale.set(locale);
}

export function useSignInForm(): AppForm<{ accountId: string; password: string }> {
  const session = useSession();
  return useAppForm({
    schema: signInInput,
    initial: { accountId: '', password: '' },
    save: (input) => session.signIn(input),
    whenOffline: 'auth.offline',
  });
}

export interface CodeRequest {
  accountId: string;
  /** Whether the server can send a code by SMS. */
  sms: boolean;
}

export function useForgotForm(typed: string, onAsked: (request: CodeRequest) => void): AppForm<{ accountId: string }> {
  const session = useSession();
  return useAppForm({
    schema: forgotInput,
    initial: { accountId: typed },
    save: async (input) => onAsked({ ...input, sms: await session.askForResetCode(input) }),
  });
}

export function useResetForm(accountId: string): AppForm<{ code: string; newPassword: string }> {
  const session = useSession();
  return useAppForm({
    schema: resetInput,
    initial: { code: '', newPassword: '' },
    toInput: (values) => ({ ...values, accountId }),
    save: (input) => session.resetPassword(input),
  });
}
