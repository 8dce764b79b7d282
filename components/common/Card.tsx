import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Tap onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tap>
  );
}

/** A titled part of a page. */
export function Section({
  title,
  aside,
  children,
  onLayout,
}: ViewProps & { title: string; aside?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="s" style={styles.section} onLayout={onLayout}>
      <Row>
        <Text role="heading" bold grow>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    gap: space.m,
    padding: space.l,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  section: { marginTop: space.s },
}));
