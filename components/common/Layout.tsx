import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap = 'm', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 's', wrap, top, style, ...props }: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

/** Children in equal columns where each has `least` width, and one above another where they have not. */
export function SideBySide({ least = 230, children }: { least?: number; children: ReactNode }): ReactNode {
  return (
    <Row wrap top gap="m">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexBasis: least }}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
