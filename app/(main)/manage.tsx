import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AdminPane } from '@/components/admin/AdminPane';
import type { Pane } from '@/components/admin/panes';
import { goBack } from '@/hooks/navigation';

/** One of the Admin tab's panes, as a screen of its own. */
export default function Manage(): ReactNode {
  const { kind, id } = useLocalSearchParams<{ kind: Pane['kind']; id?: string }>();
  return <AdminPane kind={kind} id={id} show={(pane) => (pane ? router.setParams({ ...pane }) : goBack())} />;
}
