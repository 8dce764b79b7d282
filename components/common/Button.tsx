import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { radius, size, space, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  kind?: 'solid' | 'soft' | 'outline' | 'plain';
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** Its share of a row's free width. */
  grow?: number;
}

function useColors({
  kind,
  tone = 'primary',
  disabled,
}: ButtonProps): Record<'color' | 'backgroundColor' | 'borderColor', string> {
  const { colors, tones } = useTheme();
  const { fill, text, tint } = tones[disabled ? 'neutral' : tone];
  const solid = kind === 'solid' && !disabled;
  return {
    color: solid ? colors.onFill : text,
    backgroundColor: solid ? fill : kind === 'outline' || kind === 'plain' ? 'transparent' : tint,
    borderColor: kind === 'outline' ? fill : 'transparent',
  };
}

export function Button({ kind = 'solid', ...props }: ButtonProps): ReactNode {
  const { label, icon, busy, small, grow, onPress } = props;
  const { color, ...surface } = useColors({ ...props, kind });
  return (
    <Tap
      onPress={() => onPress()}
      disabled={props.disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, small && styles.small, surface, { flexGrow: grow }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text bold center size={small ? 'small' : 'body'} style={{ color }}>
        {label}
      </Text>
    </Tap>
  );
}

/** A square button whose label is read out, not shown. */
export function IconButton({ kind = 'soft', ...props }: ButtonProps & { icon: IconName }): ReactNode {
  const { label, icon, disabled, busy, onPress } = props;
  const { color, ...surface } = useColors({ tone: 'neutral', ...props, kind });
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      style={[styles.square, surface, disabled && styles.faded]}
    >
      {busy ? <ActivityIndicator aria-hidden size={18} color={color} /> : <Icon icon={icon} size={22} color={color} />}
    </Tap>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.m } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.s,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.m, gap: space.xs },
  square: { ...centred, width: size.touch, height: size.touch },
  faded: { opacity: 0.35 },
});
