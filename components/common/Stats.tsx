import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/constants/styles';
import { radius, space, type Tone } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Stats({
  figures,
  large,
}: {
  figures: { label: string; value: string; tone: Tone }[];
  large?: boolean;
}): ReactNode {
  const { tones } = useTheme();
  return (
    <Row wrap style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <Column key={label} gap="none" accessible style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
          <Text size={large ? 'title' : 'small'} bold center tone={tone}>
            {value}
          </Text>
          <Text size="caption" center tone={tone}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, maxWidth: '100%', padding: space.s, borderRadius: radius.m },
});
