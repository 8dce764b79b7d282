import type { ComponentProps, ReactNode } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { Screen } from '../common/Screen';

/** A screen that names its house under its title. */
export function ProjectScreen({
  projectId,
  ...screen
}: ComponentProps<typeof Screen> & { projectId: string | null }): ReactNode {
  return <Screen {...screen} subtitle={useRecord('project', projectId)?.name} />;
}
