import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '@/constants/styles';
import { fonts, fontSizes, lineHeightOf, space, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  bold?: boolean;
  muted?: boolean;
  tone?: Tone;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({ size = 'body', bold, muted, tone, center, grow, style, ...props }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const plain = muted ? colors.secondary : bold ? colors.heading : colors.body;
  return (
    <NativeText
      {...props}
      style={[
        {
          color: tone ? tones[tone].text : plain,
          fontFamily: bold ? fonts.bold : fonts.regular,
          fontSize: fontSizes[size],
          // Where lines are cut off, the first hidden one's upper marks would peep out without this.
          lineHeight: lineHeightOf(fontSizes[size]) + ((props.numberOfLines ?? 0) > 1 ? space.xs : 0),
          textAlign: center ? 'center' : 'left',
        },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}
