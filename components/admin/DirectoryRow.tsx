import type { ReactNode } from 'react';
import { themedStyles } from '@/constants/styles';
import { space } from '@/constants/theme';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import type { DirectoryProps, Pane } from './panes';

interface Props extends DirectoryProps {
  pane: Pane;
  leading: ReactNode;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function DirectoryRow({ pane, shown, show, leading, title, detail, children }: Props): ReactNode {
  const styles = useStyles();
  const chosen = shown?.kind === pane.kind && shown.id === pane.id;
  return (
    <Card style={[styles.row, chosen && styles.chosen]} onPress={() => show(pane)}>
      {leading}
      <Column grow gap="none">
        <Text size="small" bold numberOfLines={2}>
          {title}
        </Text>
        <Text size="caption" muted numberOfLines={1}>
          {detail}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.m },
  chosen: { borderColor: tones.primary.fill, boxShadow: `0 0 0 1px ${tones.primary.fill}` },
}));
