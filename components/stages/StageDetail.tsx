import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { isBeingWorked, isChecklistLocked } from '@/domain/stageRules';
import { useQueuedDecision } from '@/hooks/useInspection';
import type { Local } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { useMay } from '@/hooks/useUser';
import { Card } from '../common/Card';
import { Page } from '../common/Screen';
import { DecisionButtons, InspectionNotice } from '../inspections/InspectionActions';
import { ProjectScreen } from '../projects/ProjectScreen';
import { Checklist } from './Checklist';
import { StageDefects } from './StageDefects';
import { StageFacts } from './StageFacts';
import { StageDocuments, StagePhotos } from './StageFiles';
import { StageHistory } from './StageHistory';
import { TeamActions } from './TeamActions';

export function StageDetail({ stage }: { stage: Local<'stage'> }): ReactNode {
  const { t } = useText();
  const [works, inspects] = [useMay('workOnStage'), useMay('inspect')];
  const queued = useQueuedDecision(stage.id);
  const inspecting = inspects && stage.status === 'ready_for_inspection' && !queued;
  const page = useRef<ScrollView>(null);
  const tops = useRef({ checklist: 0, defects: 0 });
  // What came of a decision shows at the top.
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [inspecting]);
  return (
    <ProjectScreen title={t('stages.numbered', { order: stage.order })} projectId={stage.projectId}>
      <Page ref={page}>
        <Card>
          <StageFacts large stage={stage} />
        </Card>
        {inspects && <InspectionNotice stage={stage} />}
        <StageDocuments stage={stage} />
        <StageDefects
          stageId={stage.id}
          onLayout={({ nativeEvent }) => (tops.current.defects = nativeEvent.layout.y)}
        />
        <View onLayout={({ nativeEvent }) => (tops.current.checklist = nativeEvent.layout.y)}>
          <Checklist stage={stage} mode={inspecting ? 'inspect' : works && isBeingWorked(stage) ? 'tick' : 'read'} />
        </View>
        <StagePhotos stageId={stage.id} />
        <StageHistory stage={stage} />
      </Page>
      {inspecting && <DecisionButtons stage={stage} />}
      {works && !isChecklistLocked(stage) && (
        <TeamActions stage={stage} onShow={(part) => page.current?.scrollTo({ y: tops.current[part] })} />
      )}
    </ProjectScreen>
  );
}
