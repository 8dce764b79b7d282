import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Look } from '@/constants/looks';
import { themedStyles, useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends Look {
  /** Shown in the dot in place of the icon. */
  number?: number;
  last: boolean;
  children: ReactNode;
}

/** One stop on a timeline: a dot on the rail, with its content beside it. */
export function TimelineStop({ icon, tone, number, last, children }: Props): ReactNode {
  const styles = useStyles();
  const { fill, tint } = useTheme().tones[tone];
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.rail}>
        <View style={[styles.dot, { borderColor: fill, backgroundColor: tint }]}>
          {number ? (
            <Text size="small" bold tone={tone} allowFontScaling={false}>
              {number}
            </Text>
          ) : (
            <Icon icon={icon} tone={tone} size={15} />
          )}
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Column grow gap="xs" style={!last && styles.spaced}>
        {children}
      </Column>
    </View>
  );
}

export function Timeline({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="list" aria-label={label}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  dot: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.m },
}));
