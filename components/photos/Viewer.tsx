import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dark, space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useRecord } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PhotoPicture } from './Picture';
import { Zoomable } from './Zoomable';

/** Full-screen photos to swipe through. It keeps the photos that it opened with, so none slides in underfoot. */
export function Viewer({ found, startId }: { found: string[]; startId: string }): ReactNode {
  const { t, instant } = useText();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const carousel = useRef<ComponentRef<typeof Carousel>>(null);
  const [ids] = useState(found);
  const start = Math.max(0, ids.indexOf(startId));
  const [index, setIndex] = useState(start);
  const [zoomed, setZoomed] = useState(false);
  const photo = useRecord('photo', ids.at(index));

  // The thumbnail lies beneath, and is what shows until the full picture has come, or without a signal.
  const slide = (id: string, number: number): ReactNode =>
    [false, true].map((full) => (
      <PhotoPicture
        key={String(full)}
        whole
        id={id}
        full={full}
        label={t('photos.numbered', { number })}
        style={StyleSheet.absoluteFill}
      />
    ));

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <Carousel
        ref={carousel}
        data={ids}
        defaultIndex={start}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={!zoomed}
        style={{ width, height }}
        onSnapToItem={setIndex}
        renderItem={({ item, index: place }) => (
          <Zoomable width={width} height={height} zoomed={zoomed} onZoomed={setZoomed}>
            {slide(item, place + 1)}
          </Zoomable>
        )}
      />
      <Row gap="m" style={[styles.bar, { top: 0, paddingTop: top + space.m }]}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
        <Text bold aria-live="polite" style={styles.text}>
          {ids.length ? `${index + 1} / ${ids.length}` : t('common.gone')}
        </Text>
      </Row>
      {ids.length > 0 && (
        <Row style={[styles.bar, { bottom: 0, paddingBottom: bottom + space.m }]}>
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={zoomed || index === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Column grow gap="none">
            <Text bold center style={styles.text}>
              {photo ? t(`photos.category.${photo.category}`) : ' '}
            </Text>
            <Text size="caption" center style={styles.text}>
              {photo ? instant(photo.takenAt) : ' '}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={zoomed || index === ids.length - 1}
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
