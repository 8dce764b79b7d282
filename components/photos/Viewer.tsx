import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dark, space } from '@/constants/theme';
import type { Photo } from '@/domain/photos';
import { goBack } from '@/hooks/navigation';
import { useText } from '@/hooks/useText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PhotoPicture } from './Picture';
import { Zoomable } from './Zoomable';

/** Full-screen photos to swipe through. It keeps the photos that it opened with, so none slides in underfoot. */
export function Viewer({ found, startId }: { found: Photo[]; startId: string }): ReactNode {
  const { t, instant } = useText();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const carousel = useRef<ComponentRef<typeof Carousel>>(null);
  const [photos] = useState(found);
  const start = Math.max(
    0,
    photos.findIndex(({ id }) => id === startId),
  );
  const [index, setIndex] = useState(start);
  const [zoomed, setZoomed] = useState(false);
  const photo = photos.at(index);

  // The thumbnail lies beneath, and is what shows until the full picture has come, or without a signal.
  const slide = ({ id, takenAt }: Photo): ReactNode =>
    [false, true].map((full) => (
      <PhotoPicture
        key={String(full)}
        whole
        id={id}
        full={full}
        label={t('photos.takenAt', { at: instant(takenAt) })}
        style={StyleSheet.absoluteFill}
      />
    ));

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <Carousel
        ref={carousel}
        data={photos}
        defaultIndex={start}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={!zoomed}
        style={{ width, height }}
        onSnapToItem={setIndex}
        renderItem={({ item }) => (
          <Zoomable width={width} height={height} zoomed={zoomed} onZoomed={setZoomed}>
            {slide(item)}
          </Zoomable>
        )}
      />
      <Row gap="m" style={[styles.bar, { top: 0, paddingTop: top + space.m }]}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <Text bold aria-live="polite" style={styles.text}>
          {photo ? `${index + 1} / ${photos.length}` : t('common.gone')}
        </Text>
      </Row>
      {photo && (
        <Row style={[styles.bar, { bottom: 0, paddingBottom: bottom + space.m }]}>
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={zoomed || index === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Column grow gap="none">
            <Text bold center style={styles.text}>
              {t(`photos.category.${photo.category}`)}
            </Text>
            <Text size="caption" center style={styles.text}>
              {instant(photo.takenAt)}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={zoomed || index === photos.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: dark.colors.page },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: dark.colors.scrim,
  },
  text: { color: dark.colors.heading },
});
