import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...props }: TapProps): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [styles.tap, style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  tap: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
