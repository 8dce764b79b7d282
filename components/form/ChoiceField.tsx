import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type ChoiceProps, type Option } from '../common/Chips';
import { SwitchRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { RadioList } from './RadioList';

function Select<Value>({ onChange, ...choice }: ChoiceProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  function choose(value: Value): void {
    setOpen(false);
    onChange(value);
  }
  return (
    <>
      <PickerButton
        label={choice.label}
        shown={choice.options.find(({ value }) => value === choice.value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <RadioList {...choice} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

type Props<Values extends FieldValues> = FieldProps<Values> & {
  options: Option<string | null>[];
  /** For options too many or too long to stand on the page. */
  inSheet?: boolean;
};

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  inSheet,
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const Chooser = inSheet ? Select : Chips;
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Chooser<string | null> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({ form, name, label, hint }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}
