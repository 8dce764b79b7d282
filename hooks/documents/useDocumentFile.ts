import { useNavigation } from 'expo-router';
import { toast } from 'sonner-native';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Document } from '@/domain/documents';
import type { DownloadFailure } from '@/services/downloads/downloads';
import { useAttempt } from '../useFailure';
import { useMarkRead } from '../useNotices';
import { useStorePart } from '../useStore';
import { useText } from '../useText';

export type FileState = 'absent' | 'wanted' | 'downloading' | 'stored' | 'gone' | DownloadFailure;

export interface DocumentFile {
  state: FileState;
  percent: number;
  open: () => void;
  share: () => void;
  /** Cancels the download, or takes the file off the device. */
  remove: () => void;
}

export function useDocumentFile(document: Document): DocumentFile {
  const { id, mime } = document;
  const { kept, shelf, downloads } = useWorkspace();
  const { viewer } = usePorts().device;
  const { t } = useText();
  const [attempt, markRead, navigation] = [useAttempt(), useMarkRead(), useNavigation()];
  const mark = useStorePart(kept.values, (values) => values.downloads?.[id]?.state);
  const transfer = useStorePart(downloads.transfers, (transfers) => transfers[id]);

  async function fetched(): Promise<string | null> {
    await downloads.request(id);
    const stillWanted = shelf.markOf(id)?.state === 'wanted' && typeof downloads.transfers.get()[id] !== 'string';
    if (stillWanted) toast.info(t('documents.willDownload'));
    // A long download must not throw a viewer over whatever the user has moved on to.
    return navigation.isFocused() ? shelf.find(document) : null;
  }

  async function show(how: 'open' | 'share'): Promise<void> {
    const path = (await shelf.find(document)) ?? (await fetched());
    if (!path) return;
    markRead(id);
    await viewer[how](path, mime);
  }

  const resting = !mark || mark === 'declined' ? 'absent' : mark;
  return {
    state: typeof transfer === 'number' ? 'downloading' : (transfer ?? resting),
    percent: typeof transfer === 'number' ? transfer : 0,
    open: () => attempt(show('open')),
    share: () => attempt(show('share')),
    remove: () => attempt(downloads.remove(id)),
  };
}
