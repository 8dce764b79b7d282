import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { IconButton } from '../common/Button';
import { Row } from '../common/Layout';
import { RemoveButton } from '../common/Sheet';
import { Text } from '../common/Text';

export interface Placed {
  index: number;
  count: number;
  onMove?: (to: number) => void;
  /** Places whose items must stay where they are. */
  fixed?: number[];
  onRemove?: () => void;
}

/** The top of one card in a list that the user can reorder and shorten. */
export function ItemHeader({ name, index, count, onMove, fixed = [], onRemove }: Placed & { name: string }): ReactNode {
  const { t } = useText();
  return (
    <Row gap="none">
      <Text role="heading" bold grow tone="primary">
        {name}
      </Text>
      {onMove && !fixed.includes(index) && (
        <>
          <IconButton
            kind="plain"
            icon="arrow-up"
            label={t('common.moveUp', { name })}
            disabled={index === 0 || fixed.includes(index - 1)}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            kind="plain"
            icon="arrow-down"
            label={t('common.moveDown', { name })}
            disabled={index === count - 1 || fixed.includes(index + 1)}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
      {onRemove && <RemoveButton name={name} consequence={t('common.discardHint')} onPress={onRemove} />}
    </Row>
  );
}
