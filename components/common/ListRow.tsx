import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { Look } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends Partial<Look> {
  title: string;
  /** Small text above the title. */
  label?: string;
  detail?: string | null;
  /** In place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListRow({ icon, tone, title, label, detail, leading, trailing, onPress, children }: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column grow gap="none">
        {label ? (
          <Text size="caption" muted>
            {label}
          </Text>
        ) : null}
        <Text bold>{title}</Text>
        {detail ? (
          <Text size="small" muted>
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
    </>
  );
  return (
    <Row gap="m" style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.tappable}>
          {content}
          {!trailing && <Icon icon="chevron-forward" size={18} />}
        </Tap>
      ) : (
        content
      )}
      {trailing}
    </Row>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: Props & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={<Switch aria-label={row.title} hitSlop={space.m} value={value} onValueChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
  tappable: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
});
