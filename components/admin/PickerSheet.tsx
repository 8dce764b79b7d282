import type { ReactNode } from 'react';
import type { ListReading } from '@/hooks/useServer';
import { useText } from '@/hooks/useText';
import { Loaded } from '../common/Gates';
import { Sheet } from '../common/Sheet';
import { NoMatches } from '../common/States';
import { Text } from '../common/Text';
import { SearchBox } from '../form/Input';

const SHOWN = 20;

interface Props<Item> {
  title: string;
  search: { label: string; value: string; onChange: (value: string) => void };
  reading: ListReading<Item>;
  row: (item: Item) => ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** Finds one record among the many that the server has. */
export function PickerSheet<Item>({ title, search, reading, row, onClose, children }: Props<Item>): ReactNode {
  const { t } = useText();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox {...search} />
      {children}
      <Loaded from={{ ...reading, data: reading.items }}>
        {(items) => (
          <>
            {items.slice(0, SHOWN).map(row)}
            {items.length === 0 && <NoMatches />}
            {items.length > SHOWN && (
              <Text size="small" muted center>
                {t('admin.searchForMore')}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
