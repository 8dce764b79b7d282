import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Look } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A tinted message within a page. Its children are what the user can do about it. */
export function Notice({
  text,
  tone = 'waiting',
  icon,
  children,
}: Partial<Look> & { text: string; children?: ReactNode }): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row wrap role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Row style={styles.message}>
        <Icon icon={icon ?? (tone === 'danger' ? 'alert-circle' : 'information-circle')} tone={tone} />
        <Text size="small" tone={tone} grow>
          {text}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.m,
    paddingVertical: 2,
    borderRadius: radius.m,
  },
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: space.s },
});
