import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useText } from '@/hooks/useText';
import { Button, IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Field, FieldError, type FieldProps } from './Field';
import { Input } from './Input';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Without it, the number of lines is fixed. */
  adding?: { label: string; max: number };
  disabled?: boolean;
  /** Gets each adding or removing of a line, for a list that must stay in step with this one. */
  onResize?: (resize: (lines: string[]) => string[]) => void;
};

/** A list of short texts. */
export function LinesField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  adding,
  disabled,
  onResize,
}: Props<Values>): ReactNode {
  const { t } = useText();
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  const lines: string[] = field.value;
  const faults: unknown[] = Array.isArray(error) ? error : [];
  const [addedAt, setAddedAt] = useState<number>();
  function add(): void {
    setAddedAt(lines.length);
    resize((all) => [...all, '']);
  }
  function resize(change: (lines: string[]) => string[]): void {
    onResize?.(change);
    field.onChange(change(lines));
  }
  return (
    <Field label={label} hint={hint} error={error?.root ?? (error?.message ? error : undefined)}>
      <Column gap="s">
        {lines.map((line, index) => (
          <Row key={index} top gap="xs">
            <Column grow gap="xs">
              <Input
                label={`${label} ${index + 1}`}
                value={line}
                disabled={disabled}
                autoFocus={index === addedAt}
                error={Boolean(faults[index])}
                onChangeText={(text) => field.onChange(lines.map((each, at) => (at === index ? text : each)))}
              />
              <FieldError error={faults[index]} />
            </Column>
            {adding && (
              <IconButton
                kind="plain"
                icon="close"
                label={t('common.removeNamed', { name: `${label} ${index + 1}` })}
                onPress={() => resize((all) => all.filter((_, at) => at !== index))}
              />
            )}
          </Row>
        ))}
        {adding && lines.length < adding.max && (
          <Row>
            <Button small kind="soft" icon="add" label={adding.label} onPress={add} />
          </Row>
        )}
      </Column>
    </Field>
  );
}
