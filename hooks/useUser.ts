import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { User } from '@/domain/accounts';
import { may, type Action } from '@/domain/permissions';
import { useStore, useStorePart } from './useStore';

export const useUser = (): User => useStore(useWorkspace().user);

export const useMay = (action: Action): boolean => useStorePart(useWorkspace().user, ({ role }) => may(role, action));
