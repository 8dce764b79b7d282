import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { documentMime } from '@/domain/documents';
import { instant } from '@/domain/fields';
import { limits } from '@/domain/limits';

export type PickedImage = ImagePicker.ImagePickerAsset;

const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

/** Null if the user refuses the camera. */
export async function takePhoto(): Promise<PickedImage[] | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ((await ImagePicker.launchCameraAsync(options)).assets ?? []) : null;
}

/** `room` must be one or more: to the picker, zero means no limit. Some pickers ignore the limit. */
export async function choosePhotos(room: number): Promise<PickedImage[]> {
  const several = { allowsMultipleSelection: true, selectionLimit: room, orderedSelection: true };
  return (await ImagePicker.launchImageLibraryAsync({ ...options, ...several })).assets ?? [];
}

/** What the camera took while Android had ended the app. */
export async function recoverPhotos(): Promise<PickedImage[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

/** EXIF writes 2027:01:08 14:30:00, by the camera's clock. Without an offset, that is the device's zone. */
export function takenAtOf({ exif }: PickedImage): string | undefined {
  const clock = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(exif?.DateTimeOriginal ?? '');
  const taken = clock && new Date(`${clock[1]}-${clock[2]}-${clock[3]}T${clock[4]}${exif?.OffsetTimeOriginal ?? ''}`);
  return instant.safeParse(taken?.toJSON()).data;
}

/** An upright JPEG, never enlarged. Its size comes from the decoded image, since a picker's may ignore rotation. */
export async function shrink(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > limits.photoSide) {
      image = await context
        .resize({ [image.width >= image.height ? 'width' : 'height']: limits.photoSide })
        .renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: limits.photoQuality });
  } finally {
    held.forEach((native) => native.release());
  }
}

export async function chooseFiles(multiple: boolean): Promise<{ uri: string; name: string }[]> {
  return (await getDocumentAsync({ type: documentMime.options, multiple, base64: false })).assets ?? [];
}
