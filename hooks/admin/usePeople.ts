import { toast } from 'sonner-native';
import {
  issuedPassword,
  newUser,
  user,
  userChange,
  type IssuedPassword,
  type Locale,
  type NewUser,
  type Role,
  type User,
} from '@/domain/accounts';
import { useDraftForm, type DraftForm } from '../forms/useDraftForm';
import { useAttempt } from '../useFailure';
import { contactValues, type ContactValues } from '../useProfile';
import { useServerList, useServerRecord, useServerWrite, type ListReading, type Reading } from '../useServer';
import { useText } from '../useText';

type OnIssued = (issued: IssuedPassword) => void;
type PersonValues = ContactValues & { role: Role; locale: Locale };

export const usePeople = (q: string, role?: Role): ListReading<User> => useServerList('/users', user, { q, role });

export const usePerson = (id: string): Reading<User> => useServerRecord(`/users/${id}`, user);

export function useNewPersonForm(onIssued: OnIssued): DraftForm<PersonValues> {
  const write = useServerWrite();
  return useDraftForm<PersonValues, NewUser>({
    draftKey: 'person',
    schema: newUser,
    initial: { ...contactValues(), role: 'customer', locale: 'th' },
    save: (body) => write({ method: 'POST', path: '/users', body, answer: issuedPassword }).then(onIssued),
  });
}

export function usePersonForm(person: User): DraftForm<ContactValues> {
  const write = useServerWrite();
  const { t } = useText();
  return useDraftForm({
    draftKey: `person:${person.id}`,
    schema: userChange,
    initial: contactValues(person),
    async save(body, values) {
      await write({ method: 'PATCH', path: `/users/${person.id}`, body, answer: user });
      toast.success(t('common.saved'));
      return values;
    },
  });
}

export function useAccountActions(
  id: string,
  onIssued: OnIssued,
): { setActive: (active: boolean) => void; issuePassword: () => void } {
  const [write, attempt] = [useServerWrite(), useAttempt()];
  return {
    setActive: (active) => attempt(write({ method: 'PATCH', path: `/users/${id}`, body: { active }, answer: user })),
    issuePassword: () =>
      attempt(
        write({ method: 'POST', path: `/users/${id}/temporary-password`, answer: issuedPassword }).then(onIssued),
      ),
  };
}
