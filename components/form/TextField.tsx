import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { money } from '@/domain/fields';
import { groupDigits } from '@/utils/amounts';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const secret = { ...verbatim, icon: 'lock-closed-outline', secureTextEntry: true } as const;

const keyboards = {
  accountId: { ...verbatim, icon: 'person-outline', inputMode: 'email', autoComplete: 'username' },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  password: { ...secret, autoComplete: 'current-password' },
  newPassword: { ...secret, autoComplete: 'new-password' },
  code: { icon: 'keypad-outline', inputMode: 'numeric', autoComplete: 'one-time-code' },
  money: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
} satisfies Record<string, Partial<InputProps>>;

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<InputProps, 'lines' | 'placeholder' | 'autoFocus' | 'disabled'> & {
    holds?: keyof typeof keyboards;
    /** The keyboard's Go key submits the form. */
    last?: boolean;
  };

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  holds,
  last,
  ...input
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  function onChangeText(typed: string): void {
    onChange(typed);
    if (fieldState.invalid) void form.trigger(name);
  }
  /** An amount is shown back as it was read. */
  function onLeave(): void {
    const amount = holds === 'money' && money.safeParse(value).data;
    if (amount) onChange(groupDigits(amount));
    onBlur();
  }
  return (
    <Field label={input.label} hint={hint} error={fieldState.error}>
      <Input
        {...input}
        {...(holds && keyboards[holds])}
        {...(last && { returnKeyType: 'go', onSubmitEditing: form.submit })}
        ref={ref}
        value={value}
        error={fieldState.invalid}
        onChangeText={onChangeText}
        onBlur={onLeave}
      />
    </Field>
  );
}
