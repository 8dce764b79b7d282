import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/constants/styles';
import type { Tone } from '@/constants/theme';

/** A bar filled to `share` of its width. The figure itself stands beside it as text. */
export function Meter({
  share,
  tone = 'primary',
  height = 6,
}: {
  share: number;
  tone?: Tone;
  height?: number;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={colors.border} />
      <Rect width={`${share * 100}%`} height={height} rx={height / 2} fill={tones[tone].fill} />
    </Svg>
  );
}
