import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Command } from '@/services/outbox/commands';
import { useAttempt } from './useFailure';

/** Puts a write that needs no form into the outbox. */
export function useQueue(): (command: Command) => void {
  const { outbox } = useWorkspace();
  const attempt = useAttempt();
  return (command) => attempt(outbox.add([command]));
}
