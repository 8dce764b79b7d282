import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { FrameContext } from '@/contexts/FrameContext';
import { useMay } from '@/hooks/useUser';

export default function TabsLayout(): ReactNode {
  return (
    <FrameContext value="tab">
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Protected guard={useMay('workOnStage')}>
          <Tabs.Screen name="waiting" />
        </Tabs.Protected>
        <Tabs.Screen name="inbox" />
        <Tabs.Protected guard={useMay('administer')}>
          <Tabs.Screen name="admin" />
        </Tabs.Protected>
        <Tabs.Screen name="profile" />
      </Tabs>
    </FrameContext>
  );
}
