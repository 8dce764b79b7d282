import { useState, type ReactNode } from 'react';
import { useAllProjects } from '@/hooks/admin/useProjectAdmin';
import { useText } from '@/hooks/useText';
import { ListRow } from '../common/ListRow';
import { Field } from '../form/Field';
import { PickerButton } from '../form/PickerButton';
import { PickerSheet } from './PickerSheet';

export type PickedProject = { id: string; name: string } | null;

interface Props {
  label: string;
  /** What choosing no one project is called. */
  allLabel: string;
  onChange: (project: PickedProject) => void;
}

function ProjectSheet({ label, allLabel, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useText();
  const [query, setQuery] = useState('');
  function choose(project: PickedProject): void {
    onClose();
    onChange(project);
  }
  return (
    <PickerSheet
      title={label}
      search={{ label: t('admin.searchProjects'), value: query, onChange: setQuery }}
      reading={useAllProjects(query)}
      row={(project) => (
        <ListRow
          key={project.id}
          icon="home-outline"
          title={project.name}
          detail={project.plotLabel}
          onPress={() => choose(project)}
        />
      )}
      onClose={onClose}
    >
      <ListRow icon="people-outline" title={allLabel} onPress={() => choose(null)} />
    </PickerSheet>
  );
}

export function ProjectPicker({ name, ...props }: Props & { name: string | null | undefined }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Field label={props.label}>
      <PickerButton label={props.label} shown={name ?? props.allLabel} onPress={() => setOpen(true)} />
      {open && <ProjectSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}
