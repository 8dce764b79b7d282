import { useState, type ReactNode } from 'react';
import { member, type Member } from '@/domain/projects';
import { usePeople } from '@/hooks/admin/usePeople';
import { useMembers } from '@/hooks/admin/useProjectAdmin';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { formatPhone } from '@/utils/phone';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card, Section } from '../common/Card';
import { Loaded } from '../common/Gates';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Screen';
import { RemoveButton } from '../common/Sheet';
import { PickerSheet } from './PickerSheet';

interface Adding {
  role: Member['role'];
  members: Member[];
  onAdd: (userId: string) => void;
  onClose: () => void;
}

function AddMember({ role, members, onAdd, onClose }: Adding): ReactNode {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const people = usePeople(query, role);
  const items = people.items?.filter(({ id, active }) => active && !members.some(({ userId }) => userId === id));
  function choose(id: string): void {
    onClose();
    onAdd(id);
  }
  return (
    <PickerSheet
      title={t(`admin.addMember.${role}`)}
      search={{ label: t('admin.searchPeople'), value: query, onChange: setQuery }}
      reading={{ ...people, items }}
      row={({ id, displayName, email, phone }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} role={role} />}
          title={displayName}
          detail={dotted(email, phone && formatPhone(phone))}
          onPress={() => choose(id)}
        />
      )}
      onClose={onClose}
    />
  );
}

export function Members({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const { items, add, remove, ...reading } = useMembers(projectId);
  const [adding, setAdding] = useState<Member['role']>();
  const row = ({ userId, displayName: name, role, active }: Member): ReactNode => (
    <ListRow
      key={userId}
      leading={<Avatar name={name} role={role} />}
      title={name}
      detail={active ? null : t('admin.disabled')}
      trailing={
        <RemoveButton name={name} consequence={t('admin.removeMemberConsequence')} onPress={() => remove(userId)} />
      }
    />
  );
  return (
    <Loaded from={{ ...reading, data: items }}>
      {(members) => (
        <Page>
          {member.shape.role.options.map((role) => (
            <Section key={role} title={t(`admin.members.${role}`)}>
              <Card>
                {members.filter((each) => each.role === role).map(row)}
                <Button
                  kind="soft"
                  icon="person-add-outline"
                  label={t(`admin.addMember.${role}`)}
                  onPress={() => setAdding(role)}
                />
              </Card>
            </Section>
          ))}
          {adding && <AddMember role={adding} members={members} onAdd={add} onClose={() => setAdding(undefined)} />}
        </Page>
      )}
    </Loaded>
  );
}
