import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { PhotoPicture } from './Picture';

interface Props {
  ids: string[];
  columns?: number;
  /** Shows every photo. Otherwise the last of one row stands for the rest. */
  all?: boolean;
  /** For a strip inside something that is itself tapped. */
  still?: boolean;
  /** The stage whose photos these all are. The viewer then finds them itself, as they can be too many to list. */
  stageId?: string;
}

export function PhotoStrip({ ids, columns = 4, all, still, stageId }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  if (!ids.length) return null;
  const shown = all ? ids : ids.slice(0, columns);
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  return (
    <View style={styles.strip}>
      {shown.map((id, index) => {
        const rest = index === shown.length - 1 ? ids.length - shown.length : 0;
        const picture = (
          <View>
            <PhotoPicture
              id={id}
              full={columns === 1}
              label={t('photos.numbered', { number: index + 1 })}
              style={{ aspectRatio: columns > 2 ? 1 : 4 / 3 }}
            />
            {rest > 0 && (
              <View style={[columns === 1 ? styles.corner : StyleSheet.absoluteFill, styles.rest]}>
                <Text bold style={styles.count}>{`+${rest}`}</Text>
              </View>
            )}
          </View>
        );
        if (still)
          return (
            <View key={index} style={cell}>
              {picture}
            </View>
          );
        return (
          <Tap
            key={index}
            style={cell}
            onPress={() =>
              router.push({
                pathname: '/viewer',
                params: stageId ? { start: id, parentId: stageId } : { start: id, ids: ids.join() },
              })
            }
          >
            {picture}
          </Tap>
        );
      })}
    </View>
  );
}

const GUTTER = 3;

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { padding: GUTTER },
  rest: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.m, backgroundColor: colors.scrim },
  corner: { position: 'absolute', right: space.xs, bottom: space.xs, paddingHorizontal: space.s },
  count: { color: colors.onFill },
}));
