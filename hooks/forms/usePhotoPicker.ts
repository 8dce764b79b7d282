import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { choosePhotos, recoverPhotos, shrink, takenAtOf, takePhoto, type PickedImage } from '@/services/device/pickers';
import type { QueuedPhoto } from '@/services/outbox/commands';
import { useText } from '../useText';
import { ATTACHING } from './useDraftForm';

export type { QueuedPhoto };

interface Picking {
  /** Names the field, so that a photo taken while Android had ended the app comes back to it. */
  fieldKey: string;
  max: number;
  count: number;
  onPhoto: (photo: QueuedPhoto) => void;
}

interface PhotoPicker {
  busy: boolean;
  fromCamera: () => void;
  fromLibrary: () => void;
}

export function usePhotoPicker({ fieldKey, max, count, onPhoto }: Picking): PhotoPicker {
  const { attachments, kept } = useWorkspace();
  const { notifier } = usePorts().device;
  const { t } = useText();
  const room = max - count;

  async function attach(pick: () => Promise<PickedImage[] | null>): Promise<void> {
    await kept.set('picking', fieldKey);
    const images = await pick();
    await kept.set('picking', undefined);
    if (!images) {
      const action = { label: t('common.openSettings'), onClick: () => void notifier.openSettings() };
      return void toast.error(t('photos.cameraRefused'), { action });
    }
    if (images.length > room) toast.warning(t('photos.tooMany', { max }));
    // One at a time: a camera's photo takes some 200 MB while it is decoded.
    for (const image of images.slice(0, room)) {
      const shrunk = await shrink(image.uri).catch(() => null);
      if (shrunk) onPhoto(await attachments.keepPhoto(shrunk, takenAtOf(image) ?? new Date().toISOString()));
      else toast.error(t('photos.unreadable', { name: image.fileName ?? '' }));
    }
  }

  const { mutate, isPending: busy } = useMutation({
    mutationKey: ATTACHING,
    mutationFn: attach,
    onError: () => toast.error(t('photos.notAdded')),
  });

  useEffect(() => {
    if (kept.get('picking') === fieldKey) mutate(recoverPhotos);
  }, [fieldKey, kept, mutate]);

  return { busy, fromCamera: () => mutate(takePhoto), fromLibrary: () => mutate(() => choosePhotos(room)) };
}
