import { useMutation } from '@tanstack/react-query';
import { usePorts } from '@/contexts/PortsContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import {
  followUp,
  followUpInput,
  surveyResults,
  type FollowUp,
  type ResultsFilter,
  type SurveyResults,
} from '@/domain/surveyResults';
import type { SurveyTemplate } from '@/domain/surveys';
import { safeFileName } from '@/utils/fileNames';
import { useDraftForm, type DraftForm } from '../forms/useDraftForm';
import { useAttempt } from '../useFailure';
import { useServerList, useServerRecord, useServerWrite, type ListReading, type Reading } from '../useServer';

/** One survey, or those sent from a template. */
export type ResultsScope =
  { surveyId: string; filter?: undefined } | { template: SurveyTemplate; filter: ResultsFilter };

const pathOf = (scope: ResultsScope): string =>
  'surveyId' in scope ? `/surveys/${scope.surveyId}` : `/survey-templates/${scope.template}`;

export const useResults = (scope: ResultsScope): Reading<SurveyResults> =>
  useServerRecord(`${pathOf(scope)}/results`, surveyResults, scope.filter);

export function useExport(scope: ResultsScope, title: string): { share: () => void; busy: boolean } {
  const { api, folder } = useWorkspace();
  const { files, viewer } = usePorts().device;
  const attempt = useAttempt();
  async function share(): Promise<void> {
    const file = `${folder}/export/${safeFileName(title, 'text/csv')}`;
    await api.download({
      path: `${pathOf(scope)}/responses.csv`,
      query: scope.filter,
      mime: 'text/csv',
      onStart: () => files.remove(`${folder}/export`),
      onBytes: (bytes) => files.append(file, bytes),
    });
    await viewer.share(file, 'text/csv');
  }
  const { mutateAsync, isPending } = useMutation({ mutationFn: share });
  return { share: () => attempt(mutateAsync()), busy: isPending };
}

export const useFollowUps = (done: boolean): ListReading<FollowUp> => useServerList('/follow-ups', followUp, { done });

export function useFollowUpForm(id: string): DraftForm<{ note: string }> {
  const write = useServerWrite();
  return useDraftForm({
    draftKey: `followUp:${id}`,
    schema: followUpInput,
    initial: { note: '' },
    save: async (body) => void (await write({ method: 'POST', path: `/follow-ups/${id}`, body, answer: followUp })),
  });
}
