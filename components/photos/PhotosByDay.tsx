import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTwoPanes } from '@/constants/styles';
import { bangkokDay } from '@/domain/calendar';
import type { Photo, PhotoCategory } from '@/domain/photos';
import { usePagedRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Row } from '../common/Layout';
import { List } from '../common/List';
import { EmptyState } from '../common/States';
import { Tap } from '../common/Tap';
import { PhotoPicture } from './Picture';

const dayOf = ([first]: Photo[]): string => bangkokDay(first.takenAt);

/** Rows of at most `columns` photos. Each day starts a row. */
function inRows(photos: Photo[], columns: number): Photo[][] {
  const rows: Photo[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row && row.length < columns && dayOf(row) === dayOf([photo])) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

export function PhotosByDay(filter: { projectId: string; category: PhotoCategory } | { parentId: string }): ReactNode {
  const { t, day, instant } = useText();
  const { items, more } = usePagedRecords('photo', filter);
  const columns = useTwoPanes() ? 4 : 3;
  const row = (photos: Photo[]): ReactNode => (
    <Row gap="m">
      {Array.from({ length: columns }, (_, index) => {
        const photo = photos.at(index);
        if (!photo) return <View key={index} style={styles.cell} />;
        const label = t('photos.takenAt', { at: instant(photo.takenAt) });
        return (
          <Tap
            key={index}
            style={styles.cell}
            aria-label={label}
            onPress={() => router.push({ pathname: '/viewer', params: { ...filter, start: photo.id } })}
          >
            <PhotoPicture id={photo.id} label={label} style={styles.photo} />
          </Tap>
        );
      })}
    </Row>
  );
  return (
    <List
      items={items && inRows(items, columns)}
      more={more}
      keyOf={([first]) => first.id}
      headingOf={(photos) => day(dayOf(photos))}
      row={row}
      empty={<EmptyState icon="images-outline" title={t('photos.empty')} />}
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, photo: { aspectRatio: 1 } });
