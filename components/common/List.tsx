import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capped } from '@/constants/styles';
import { space } from '@/constants/theme';
import { useEverSynced, useOnline, useRefresh } from '@/hooks/useSync';
import { useText } from '@/hooks/useText';
import { Column } from './Layout';
import { FailedState, Skeleton } from './States';
import { Text } from './Text';

interface Props<Item> {
  items?: Item[];
  keyOf?: (item: Item) => string;
  row: (item: Item) => ReactNode;
  /** Items in a run with the same heading stand under it. */
  headingOf?: (item: Item) => string;
  header?: ReactNode;
  columns?: number;
  empty: ReactElement;
  more?: () => void;
  failure?: string;
  retry?: () => void;
}

const idOf = (item: object): string => ('id' in item ? String(item.id) : '');
/** Above this, new rows push the list down and show. Below it, the rows being read keep their place. */
const NEAR_TOP = 200;

function Nothing({
  items,
  empty,
  failure,
  retry,
}: Pick<Props<object>, 'items' | 'empty' | 'failure' | 'retry'>): ReactNode {
  const [synced, online] = [useEverSynced(), useOnline()];
  const { t } = useText();
  if (failure) return <FailedState failure={failure} retry={retry} />;
  if (items && synced) return empty;
  return synced || online ? <Skeleton /> : <FailedState failure={t('common.notOnDevice')} />;
}

/** A screen's virtualised body, with its loading, empty and failed states. */
export function List<Item extends object>({
  keyOf = idOf,
  row,
  headingOf,
  header,
  columns = 1,
  more,
  ...state
}: Props<Item>): ReactNode {
  const { items = [] } = state;
  const refresh = useRefresh();
  const [nearTop, setNearTop] = useState(true);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = headingOf?.(item);
    const startsRun = index === 0 || heading !== headingOf?.(items[index - 1]);
    return (
      <Column gap="s" style={styles.cell}>
        {heading && startsRun ? (
          <Text role="heading" size="small" bold muted>
            {heading}
          </Text>
        ) : null}
        {row(item)}
      </Column>
    );
  }

  return (
    <FlashList
      {...refresh}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      onEndReached={more}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      numColumns={columns}
      onScroll={({ nativeEvent }) => setNearTop(nativeEvent.contentOffset.y < NEAR_TOP)}
      maintainVisibleContentPosition={{ disabled: nearTop }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? <Column style={[styles.cell, columns > 1 && styles.across]}>{header}</Column> : null
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          <Nothing {...state} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  across: { maxWidth: '100%' },
  content: { paddingVertical: space.l },
  cell: { ...capped, paddingHorizontal: space.l, paddingBottom: space.m },
});
