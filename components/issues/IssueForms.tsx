import type { ReactNode } from 'react';
import { issueCategory, type Issue } from '@/domain/issues';
import { limits } from '@/domain/limits';
import { useIssueForm, useIssueMoveForm } from '@/hooks/useIssueForms';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { optionsOf } from '../common/Chips';
import { ListRow } from '../common/ListRow';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { PhotoField } from '../form/PhotoField';
import { StageField } from '../form/StageField';
import { TextField } from '../form/TextField';
import { PhotoStrip } from '../photos/PhotoStrip';

export function IssueForm({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const form = useIssueForm(projectId);
  return (
    <FormPage form={form} submit={{ icon: 'send', label: t('issues.send') }}>
      <ChoiceField
        form={form}
        name="category"
        label={t('common.type')}
        options={optionsOf(issueCategory.options, (category) => t(`issues.category.${category}`))}
      />
      <TextField form={form} name="title" label={t('issues.title')} />
      <TextField form={form} name="description" lines={3} label={t('issues.description')} />
      <PhotoField form={form} name="photos" max={limits.issuePhotos} />
      <StageField form={form} name="stageId" projectId={projectId} />
    </FormPage>
  );
}

export function IssueMoveForm({ issue, to }: { issue: Issue; to: 'resolved' | 'open' }): ReactNode {
  const { t } = useText();
  const form = useIssueMoveForm(issue, to);
  return (
    <FormPage form={form} submit={{ label: t(`issues.move.${to}`) }}>
      <Card>
        <ListRow title={issue.title} detail={issue.place} />
        <PhotoStrip ids={issue.photoIds} />
      </Card>
      <TextField form={form} name="note" lines={3} label={t(`issues.note.${to}`)} />
      <PhotoField
        form={form}
        name="photos"
        max={limits.issuePhotos}
        hint={to === 'resolved' && issue.photoIds.length ? t('issues.afterPhotoHint') : undefined}
      />
    </FormPage>
  );
}
