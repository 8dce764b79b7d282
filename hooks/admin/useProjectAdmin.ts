import { toast } from 'sonner-native';
import { z } from 'zod';
import {
  member,
  newProject,
  project as projectSchema,
  projectChange,
  type Member,
  type NewProject,
  type Project,
  type ProjectStatus,
} from '@/domain/projects';
import { standardStages } from '@/locales/templates/stages';
import { groupDigits } from '@/utils/amounts';
import { useDraftForm, type DraftForm } from '../forms/useDraftForm';
import { feelSuccess } from '../forms/useQueuedForm';
import { useAttempt } from '../useFailure';
import { useServerList, useServerRecord, useServerWrite, type ListReading, type Reading } from '../useServer';
import { useText } from '../useText';
import { fromTemplate, withPlans, type ScheduleValues } from './stageValues';

export interface DetailValues {
  name: string;
  plotLabel: string;
  houseModel: string;
  startDate: string | null;
  plannedEndDate: string | null;
  contractTotal: string;
}

export type NewProjectValues = DetailValues & ScheduleValues;

const detailValues = (project?: Project): DetailValues => ({
  name: project?.name ?? '',
  plotLabel: project?.plotLabel ?? '',
  houseModel: project?.houseModel ?? '',
  startDate: project?.startDate ?? null,
  plannedEndDate: project?.plannedEndDate ?? null,
  contractTotal: groupDigits(project?.contractTotal ?? ''),
});

export const detailFields = Object.keys(detailValues()) as (keyof DetailValues)[];

export const useAllProjects = (q: string): ListReading<Project> => useServerList('/projects', projectSchema, { q });

export const useServerProject = (id: string): Reading<Project> => useServerRecord(`/projects/${id}`, projectSchema);

export function useNewProjectForm(onCreated: (project: Project) => void): DraftForm<NewProjectValues> {
  const write = useServerWrite();
  const { locale } = useText();
  return useDraftForm<NewProjectValues, NewProject>({
    draftKey: 'project',
    schema: newProject,
    initial: { ...detailValues(), stages: fromTemplate(standardStages(locale)) },
    toInput: withPlans,
    async save(body) {
      onCreated(await write({ method: 'POST', path: '/projects', body, answer: projectSchema }));
      feelSuccess();
    },
  });
}

export function useProjectForm(project: Project): DraftForm<DetailValues & { status: ProjectStatus }> {
  const write = useServerWrite();
  const { t } = useText();
  return useDraftForm({
    draftKey: `project:${project.id}`,
    schema: projectChange,
    initial: { ...detailValues(project), status: project.status },
    async save(body, values) {
      await write({ method: 'PATCH', path: `/projects/${project.id}`, body, answer: projectSchema });
      toast.success(t('common.saved'));
      return values;
    },
  });
}

export function useMembers(
  projectId: string,
): ListReading<Member> & Record<'add' | 'remove', (userId: string) => void> {
  const [write, attempt] = [useServerWrite(), useAttempt()];
  const path = `/projects/${projectId}/members`;
  const change = (method: 'PUT' | 'DELETE') => (userId: string) =>
    attempt(write({ method, path: `${path}/${userId}`, answer: z.undefined() }));
  return { ...useServerList(path, member), add: change('PUT'), remove: change('DELETE') };
}
