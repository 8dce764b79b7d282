import type { ReactNode } from 'react';
import { limits } from '@/domain/limits';
import type { Project } from '@/domain/projects';
import { useText } from '@/hooks/useText';
import { useLikelyFiling, useUpdateForm, type Filing } from '@/hooks/useUpdateForm';
import { FormPage } from '../form/FormPage';
import { PhotoField } from '../form/PhotoField';
import { StageField } from '../form/StageField';
import { TextField } from '../form/TextField';
import { CategoryField } from '../photos/CategoryField';

function Fields({ projectId, filing }: { projectId: string; filing: Filing }): ReactNode {
  const { t } = useText();
  const form = useUpdateForm(projectId, filing);
  return (
    <FormPage form={form} submit={{ icon: 'send', label: t('updates.post') }}>
      <TextField autoFocus form={form} name="text" lines={3} label={t('updates.text')} />
      <PhotoField form={form} name="photos" max={limits.updatePhotos} />
      <CategoryField form={form} name="category" />
      <StageField form={form} name="stageId" projectId={projectId} />
    </FormPage>
  );
}

export function UpdateForm({ project }: { project: Project }): ReactNode {
  const filing = useLikelyFiling(project);
  return filing && <Fields projectId={project.id} filing={filing} />;
}
