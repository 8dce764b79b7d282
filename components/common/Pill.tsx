import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Look } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'neutral' }: Partial<Look> & { label: string }): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text size="caption" bold tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.m,
  },
});
