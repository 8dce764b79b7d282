import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import type { IconName } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { fontSizes, lineHeightOf, size, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';

export interface InputProps extends Omit<TextInputProps, 'label' | 'ref' | 'theme'> {
  label: string;
  icon?: IconName;
  /** How many lines of a longer text show. */
  lines?: number;
  ref?: Ref<NativeInput>;
}

const LINE = lineHeightOf(fontSizes.body);

export function Input({ label, icon, lines, secureTextEntry, disabled, ...props }: InputProps): ReactNode {
  const { tones } = useTheme();
  const { t } = useText();
  const [revealed, setRevealed] = useState(false);
  return (
    <Column>
      <TextInput
        {...props}
        dense
        mode="outlined"
        // Paper's own disabled text is too faint to read.
        readOnly={disabled}
        style={disabled && { backgroundColor: tones.neutral.tint }}
        aria-label={label}
        multiline={lines !== undefined}
        secureTextEntry={secureTextEntry && !revealed}
        contentStyle={[
          styles.text,
          lines !== undefined && [styles.lines, { minHeight: lines * LINE + 2 * space.m }],
          icon && styles.afterIcon,
          secureTextEntry && styles.beforeButton,
        ]}
      />
      {icon && (
        <Column style={[styles.over, styles.icon]}>
          <Icon icon={icon} />
        </Column>
      )}
      {secureTextEntry && (
        <Column style={[styles.over, styles.button]}>
          <IconButton
            kind="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'auth.hide' : 'auth.show')}
            onPress={() => setRevealed(!revealed)}
          />
        </Column>
      )}
    </Column>
  );
}

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  return (
    <Input
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}

const styles = StyleSheet.create({
  text: { minHeight: size.button },
  lines: {
    lineHeight: LINE,
    maxHeight: 8 * LINE,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
  },
  afterIcon: { marginLeft: space.xl + space.xs },
  beforeButton: { marginRight: size.button - space.l },
  over: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: space.m, pointerEvents: 'none' },
  button: { right: 2 },
});
