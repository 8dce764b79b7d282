import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePorts } from '@/contexts/PortsContext';
import { bangkokDay } from '@/domain/calendar';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { fromWallClock, toWallClock } from '@/utils/dates';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface Dating {
  label: string;
  /** The value is then an instant, picked by Bangkok's clock. Otherwise it is a date. */
  withTime?: boolean;
  optional?: boolean;
}

interface InputProps extends Dating {
  value: string | null | undefined;
  error?: boolean;
  onChange: (value: string | null) => void;
}

export function DateInput({ label, withTime = false, optional, value, error, onChange }: InputProps): ReactNode {
  const { DatePicker } = usePorts();
  const { t, day, instant } = useText();
  const today = bangkokDay(useNow());
  const [open, setOpen] = useState(false);
  function onPick(wallClock: string): void {
    setOpen(false);
    onChange(withTime ? fromWallClock(wallClock) : wallClock.split('T')[0]);
  }
  return (
    <Row>
      <Column grow>
        <PickerButton
          label={label}
          icon="calendar-outline"
          error={error}
          shown={value && (withTime ? instant : day)(value)}
          onPress={() => setOpen(true)}
        />
        {open && (
          <DatePicker
            title={label}
            withTime={withTime}
            wallClock={value && withTime ? toWallClock(value) : `${value ?? today}T10:00`}
            onPick={onPick}
            onClose={() => setOpen(false)}
          />
        )}
      </Column>
      {optional && value ? (
        <IconButton icon="close" label={t('common.clear', { name: label })} onPress={() => onChange(null)} />
      ) : null}
    </Row>
  );
}

type Props<Values extends FieldValues> = FieldProps<Values> &
  Dating & { onPicked?: (value: string, before: string | null) => void };

export function DateField<Values extends FieldValues>({
  form,
  name,
  hint,
  onPicked,
  ...dating
}: Props<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  function onChange(value: string | null): void {
    field.onChange(value);
    if (fieldState.invalid) void form.trigger(name);
    if (value) onPicked?.(value, field.value);
  }
  return (
    <Field label={dating.label} hint={hint} error={fieldState.error}>
      <DateInput {...dating} value={field.value} error={fieldState.invalid} onChange={onChange} />
    </Field>
  );
}
