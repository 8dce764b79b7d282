import type { ReactNode } from 'react';
import { themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value,>(values: readonly Value[], label: (value: Value) => string): Option<Value>[] =>
  values.map((value) => ({ value, label: label(value) }));

interface ChipProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, checked, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {checked && <Icon icon="checkmark" tone="primary" size={16} />}
      <Text size="small" bold={checked} tone={checked ? 'primary' : undefined}>
        {label}
      </Text>
    </Tap>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among a few. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: tones.primary.fill, backgroundColor: tones.primary.tint },
}));
