import type { ReactNode } from 'react';
import { usePendingText } from '@/hooks/useOutbox';
import { Pill } from './Pill';

function Tag({ itemId }: { itemId: string }): ReactNode {
  return <Pill icon="cloud-upload" tone="waiting" label={usePendingText(itemId)} />;
}

/** Marks a record that the server does not have yet. */
export function PendingTag({ of }: { of: { pending?: string } | undefined }): ReactNode {
  return of?.pending ? <Tag itemId={of.pending} /> : null;
}
