import type { ReactNode } from 'react';
import { themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import type { ChoiceProps } from '../common/Chips';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="s" role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const checked = option.value === value;
        return (
          <Tap
            key={index}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, checked && styles.checked]}
          >
            <Icon
              icon={checked ? 'radio-button-on' : 'radio-button-off'}
              tone={checked ? 'primary' : 'neutral'}
              size={22}
            />
            <Text grow bold={checked}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.m,
    borderColor: colors.border,
  },
  checked: { borderColor: tones.primary.fill, backgroundColor: tones.primary.tint },
}));
