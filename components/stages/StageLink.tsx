import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { kindIcons } from '@/constants/looks';
import { useRecord } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { ListRow } from '../common/ListRow';

export function StageLink({ stageId }: { stageId: string | null }): ReactNode {
  const { stageName } = useText();
  const stage = useRecord('stage', stageId);
  return (
    stage && (
      <ListRow icon={kindIcons.stage} title={stageName(stage)} onPress={() => router.push(`/stages/${stage.id}`)} />
    )
  );
}
