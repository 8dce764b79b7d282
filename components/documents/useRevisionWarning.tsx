import { useState, type ReactNode } from 'react';
import { bangkokDay } from '@/domain/calendar';
import { revisionsOf } from '@/domain/documentRules';
import type { Document } from '@/domain/documents';
import { useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** iOS cannot present its share sheet while one of ours is still closing. */
const SHEET_CLOSING_MS = 400;

interface RevisionWarning {
  /** The action as it is for a current document, and behind a warning for a replaced one. */
  warnFirst: (action: () => void) => () => void;
  warning: ReactNode;
}

export function useRevisionWarning(document: Document): RevisionWarning {
  const { t, day } = useText();
  const [current] = revisionsOf(document, useRecords('document', { projectId: document.projectId }) ?? []);
  const [held, setHeld] = useState<{ action: () => void }>();
  function goOn(action: () => void): void {
    setHeld(undefined);
    setTimeout(action, SHEET_CLOSING_MS);
  }
  return {
    warnFirst: (action) => (current.id === document.id ? action : () => setHeld({ action })),
    warning: held && (
      <Sheet
        title={t('documents.replaced')}
        onClose={() => setHeld(undefined)}
        confirm={{ label: t('documents.useOld'), onPress: () => goOn(held.action) }}
      >
        <Text>{t('documents.replacedBy', { name: current.name, day: day(bangkokDay(current.createdAt)) })}</Text>
      </Sheet>
    ),
  };
}
