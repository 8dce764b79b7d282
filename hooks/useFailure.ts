import { toast } from 'sonner-native';
import type { TextKey, Translate } from '@/locales';
import { answerOf, failureOf } from '@/services/api/errors';
import { useText } from './useText';

/** What to tell the user of an error: the server's own words, that it is out of reach, or that the device failed. */
export function failureText(error: unknown, t: Translate, offline: TextKey = 'common.needsConnection'): string {
  return answerOf(error).body?.message ?? t(failureOf(error) ? offline : 'common.deviceFailed');
}

/** For work that a tap starts and nothing waits for. A failure shows as a toast. */
export function useAttempt(): (work: Promise<unknown>) => void {
  const { t } = useText();
  return (work) =>
    void work.catch((error: unknown) => failureOf(error) === 'cancelled' || toast.error(failureText(error, t)));
}
