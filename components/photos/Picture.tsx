import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '@/constants/styles';
import { radius } from '@/constants/theme';
import { useImageSource, usePhotoPlace, type ImagePlace } from '@/hooks/useImage';
import { useOnline } from '@/hooks/useSync';
import { Icon } from '../common/Icon';

interface Framing {
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Shows all of the picture, on nothing. Otherwise it fills a grey frame. */
  whole?: boolean;
}

export function Picture({ label, style, whole, ...place }: Framing & ImagePlace): ReactNode {
  const styles = useStyles();
  const source = useImageSource(place);
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  return (
    <View style={[!whole && styles.frame, style]}>
      {failed && !whole && <Icon icon="cloud-offline-outline" />}
      {source && (
        <Image
          // A picture that failed is asked for again when the connection comes back.
          key={String(failed && !online)}
          source={source}
          recyclingKey={place.url ?? place.path}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          contentFit={whole ? 'contain' : 'cover'}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PhotoPicture({ id, full = false, ...framing }: Framing & { id: string; full?: boolean }): ReactNode {
  return <Picture {...framing} {...usePhotoPlace(id, full)} />;
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.m,
    backgroundColor: colors.border,
  },
}));
