import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import type { Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon, tone = 'neutral', size = 20, color }: Props & { color?: string }): ReactNode {
  const { tones } = useTheme();
  return <Ionicons aria-hidden name={icon} size={size} color={color ?? tones[tone].text} />;
}

/** An icon on a tinted rounded tile. */
export function IconTile({ icon, tone = 'primary', size = 40 }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
