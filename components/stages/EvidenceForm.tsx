import type { ReactNode } from 'react';
import { limits } from '@/domain/limits';
import type { PhotoCategory } from '@/domain/photos';
import type { Stage } from '@/domain/stages';
import { useLikelyCategory } from '@/hooks/useLikelyCategory';
import { useEvidenceForm } from '@/hooks/useStageWork';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SwitchField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { PhotoField } from '../form/PhotoField';
import { CategoryField } from '../photos/CategoryField';
import { PhotoStrip } from '../photos/PhotoStrip';

interface Props {
  stage: Stage;
  itemId: string;
}

function Fields({ stage, itemId, likely }: Props & { likely: PhotoCategory }): ReactNode {
  const { t, stageName } = useText();
  const form = useEvidenceForm(stage, itemId, likely);
  const { text = t('common.gone'), photoIds = [] } = stage.checklist.find(({ id }) => id === itemId) ?? {};
  return (
    <FormPage form={form} submit={{ label: t('common.save') }}>
      <Card>
        <ListRow label={stageName(stage)} title={text} />
        <PhotoStrip ids={photoIds} />
      </Card>
      <PhotoField
        form={form}
        name="photos"
        max={limits.issuePhotos - photoIds.length}
        hint={t('stages.evidenceHint')}
      />
      <CategoryField form={form} name="category" />
      <SwitchField form={form} name="done" label={t('stages.itemDone')} />
    </FormPage>
  );
}

export function EvidenceForm({ stage, itemId }: Props): ReactNode {
  const likely = useLikelyCategory(stage.projectId, stage);
  return likely && <Fields stage={stage} itemId={itemId} likely={likely} />;
}
