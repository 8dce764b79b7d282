import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@/constants/styles';
import { radius, size, space } from '@/constants/theme';
import type { DraftForm } from '@/hooks/forms/useDraftForm';
import { usePhotoPicker, type QueuedPhoto } from '@/hooks/forms/usePhotoPicker';
import { useText } from '@/hooks/useText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Tap } from '../common/Tap';
import { Picture } from '../photos/Picture';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'name' | 'hint'> & {
  form: DraftForm<Values>;
  max: number;
};

export function PhotoField<Values extends FieldValues>({ form, name, hint, max }: Props<Values>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const { field } = useController({ control: form.control, name });
  const photos: QueuedPhoto[] = field.value;
  const { busy, fromCamera, fromLibrary } = usePhotoPicker({
    fieldKey: `${form.draftKey} ${name}`,
    max,
    count: photos.length,
    onPhoto: (photo) => field.onChange([...form.getValues(name), photo]),
  });
  const picking = { small: true, grow: 1, kind: 'soft', busy, disabled: photos.length >= max } as const;
  return (
    <Field label={t('photos.field', { count: photos.length, max })} hint={hint}>
      {photos.length > 0 && (
        <Row wrap style={styles.photos}>
          {photos.map(({ id, path }, index) => (
            <View key={id}>
              <Picture path={path} label={t('photos.numbered', { number: index + 1 })} style={styles.photo} />
              <Tap
                aria-label={t('photos.remove', { number: index + 1 })}
                style={styles.corner}
                onPress={() => field.onChange(photos.filter((photo) => photo.id !== id))}
              >
                <View style={styles.cross}>
                  <Icon icon="close" size={16} color={colors.onFill} />
                </View>
              </Tap>
            </View>
          ))}
        </Row>
      )}
      <Row wrap>
        <Button {...picking} icon="camera-outline" label={t('photos.camera')} onPress={fromCamera} />
        <Button {...picking} icon="images-outline" label={t('photos.library')} onPress={fromLibrary} />
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photos: { marginBottom: space.xs },
  photo: { width: size.thumbnail, height: size.thumbnail },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
