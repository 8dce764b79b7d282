import { useMutation } from '@tanstack/react-query';
import { automation, type Automation, type SurveyTemplate } from '@/domain/surveys';
import { useAttempt } from '../useFailure';
import { useServerList, useServerWrite } from '../useServer';

/** When a template is sent by itself. A change shows at once, and changes reach the server in order. */
export function useAutomation(template: SurveyTemplate): [Automation | undefined, (next: Automation) => void] {
  const [write, attempt] = [useServerWrite(), useAttempt()];
  const stored = useServerList('/survey-templates', automation).items?.find((each) => each.template === template);
  const { mutateAsync, isPending, variables } = useMutation({
    scope: { id: template },
    mutationFn: (body: Automation) =>
      write({ method: 'PUT', path: `/survey-templates/${template}`, body, answer: automation }),
  });
  return [isPending ? variables : stored, (next) => attempt(mutateAsync(next))];
}
