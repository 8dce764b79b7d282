import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { limits } from '@/domain/limits';
import type { Project } from '@/domain/projects';
import { stage, stagesInput, type Stage } from '@/domain/stages';
import { newStageTemplate, stageTemplate, type StageTemplate } from '@/domain/stageTemplates';
import { pageOf, type Page } from '@/domain/wire';
import { useAppForm, type AppForm } from '../forms/useAppForm';
import { useDraftForm, type DraftForm } from '../forms/useDraftForm';
import { useAttempt } from '../useFailure';
import { useServerList, useServerRecord, useServerWrite, type Reading } from '../useServer';
import { useText } from '../useText';
import { caughtUp, fromStage, withPlans, type ScheduleValues } from './stageValues';

const stagePage = pageOf(stage);

export const useServerStages = (projectId: string): Reading<Page<Stage>> =>
  useServerRecord(`/projects/${projectId}/stages`, stagePage);

export function useScheduleForm({ id, contractTotal }: Project, stages: Stage[]): DraftForm<ScheduleValues> {
  const write = useServerWrite();
  const { t } = useText();
  const valuesOf = (saved: Stage[]): ScheduleValues => ({ contractTotal, stages: saved.map(fromStage) });
  const form = useDraftForm({
    draftKey: `stages:${id}`,
    schema: stagesInput,
    initial: valuesOf(stages),
    toInput: withPlans,
    async save(body) {
      const { items } = await write({ method: 'PUT', path: `/projects/${id}/stages`, body, answer: stagePage });
      toast.success(t('common.saved'));
      return valuesOf(items);
    },
  });
  const { getValues, reset } = form;
  useEffect(() => {
    const current = {
      ...getValues(),
      contractTotal,
      stages: getValues().stages.map((typed) => caughtUp(typed, stages)),
    };
    if (JSON.stringify(current) !== JSON.stringify(getValues())) reset(current);
  }, [contractTotal, stages, getValues, reset]);
  return form;
}

export function useSavedTemplates(): { saved: StageTemplate[]; remove: (id: string) => void } {
  const [write, attempt] = [useServerWrite(), useAttempt()];
  return {
    saved: useServerList('/stage-templates', stageTemplate, { limit: limits.page }).items ?? [],
    remove: (id) => attempt(write({ method: 'DELETE', path: `/stage-templates/${id}`, answer: z.undefined() })),
  };
}

export function useTemplateForm(projectId: string, onSaved: () => void): AppForm<{ name: string }> {
  const write = useServerWrite();
  const { t } = useText();
  return useAppForm({
    schema: newStageTemplate,
    initial: { name: '' },
    toInput: (values) => ({ ...values, projectId }),
    async save(body) {
      await write({ method: 'POST', path: '/stage-templates', body, answer: stageTemplate });
      toast.success(t('common.saved'));
      onSaved();
    },
  });
}
