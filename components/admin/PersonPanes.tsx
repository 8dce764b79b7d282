import { useState, type ReactNode } from 'react';
import { role, type IssuedPassword, type User } from '@/domain/accounts';
import { useAccountActions, useNewPersonForm, usePerson, usePersonForm } from '@/hooks/admin/usePeople';
import { useText } from '@/hooks/useText';
import { useUser } from '@/hooks/useUser';
import { languages } from '../auth/LanguageChips';
import { Button } from '../common/Button';
import { Section } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { Loaded } from '../common/Gates';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ConfirmButton } from '../common/Sheet';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { ContactFields } from './ContactFields';
import { IssuedPasswordSheet } from './IssuedPasswordSheet';
import type { PaneProps } from './panes';

export function NewPersonPane({ show }: PaneProps): ReactNode {
  const { t } = useText();
  const [issued, setIssued] = useState<IssuedPassword>();
  const form = useNewPersonForm(setIssued);
  return (
    <Screen title={t('admin.newPerson')}>
      <FormPage form={form} submit={{ label: t('admin.createPerson') }}>
        <ChoiceField
          form={form}
          name="role"
          label={t('admin.role')}
          options={optionsOf(role.options, (each) => t(`common.role.${each}`))}
        />
        <ContactFields form={form} />
        <ChoiceField form={form} name="locale" label={t('profile.language')} options={languages} />
      </FormPage>
      {issued && <IssuedPasswordSheet issued={issued} onClose={() => show({ kind: 'person', id: issued.user.id })} />}
    </Screen>
  );
}

function Access({ person: { id, displayName, active, mustChangePassword } }: { person: User }): ReactNode {
  const { t } = useText();
  const [issued, setIssued] = useState<IssuedPassword>();
  const { setActive, issuePassword } = useAccountActions(id, setIssued);
  return (
    <Section title={t('admin.access')}>
      {active ? (
        <>
          {mustChangePassword && <Notice tone="neutral" icon="key" text={t('admin.hasTemporaryPassword')} />}
          <ConfirmButton
            kind="soft"
            icon="key-outline"
            label={t('admin.issuePassword')}
            question={displayName}
            consequence={t('admin.issuePasswordConsequence')}
            onPress={issuePassword}
          />
          <ConfirmButton
            kind="outline"
            tone="danger"
            label={t('admin.deactivate')}
            question={displayName}
            consequence={t('admin.deactivateConsequence')}
            onPress={() => setActive(false)}
          />
        </>
      ) : (
        <>
          <Notice tone="danger" icon="ban" text={t('admin.disabled')} />
          <Button kind="soft" label={t('admin.reactivate')} onPress={() => setActive(true)} />
        </>
      )}
      {issued && <IssuedPasswordSheet issued={issued} onClose={() => setIssued(undefined)} />}
    </Section>
  );
}

function PersonForm({ person }: { person: User }): ReactNode {
  const { t } = useText();
  const form = usePersonForm(person);
  // A temporary password would sign an admin out before they could read it.
  const isSelf = useUser().id === person.id;
  return (
    <FormPage form={form} submit={{ label: t('common.save') }}>
      <ContactFields form={form} />
      {!isSelf && <Access person={person} />}
    </FormPage>
  );
}

export function PersonPane({ id }: PaneProps): ReactNode {
  const { t } = useText();
  const reading = usePerson(id);
  return (
    <Screen
      title={reading.data?.displayName ?? t('admin.tab.people')}
      subtitle={reading.data && t(`common.role.${reading.data.role}`)}
    >
      <Loaded from={reading}>{(person) => <PersonForm person={person} />}</Loaded>
    </Screen>
  );
}
