import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordScreen } from '@/components/projects/RecordScreen';
import { EvidenceForm } from '@/components/stages/EvidenceForm';

export default function Evidence(): ReactNode {
  const { item } = useLocalSearchParams<{ item: string }>();
  return (
    <RecordScreen kind="stage" title="stages.evidence">
      {(stage) => <EvidenceForm stage={stage} itemId={item} />}
    </RecordScreen>
  );
}
