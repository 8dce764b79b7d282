import { useFocusEffect } from 'expo-router';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { waitingItem, waitingItems, type WaitingItem } from '@/domain/waiting';
import { useRecords } from './useRecords';
import { SERVER, useServerList, type ListReading } from './useServer';

export function useOwnWaiting(): { items?: WaitingItem[] } {
  const [projects, stages, issues] = [useRecords('project'), useRecords('stage'), useRecords('issue')];
  return { items: projects && stages && issues && waitingItems(projects, stages, issues) };
}

/** An admin's device holds few of the projects, so the server makes their list, each time that they come to it. */
export function useCompanyWaiting(): ListReading<WaitingItem> {
  const client = useQueryClient();
  useFocusEffect(useCallback(() => void client.invalidateQueries({ queryKey: [SERVER, '/waiting'] }), [client]));
  return useServerList('/waiting', waitingItem);
}
