import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { InTabContext } from '@/ui/Screen';

import { TabBar, TABS } from './TabBar';

/** `accessory` shows above the tab bar on every tab. */
export function TabNavigator({ accessory }: { accessory: ReactNode }) {
  return (
    <InTabContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            {accessory}
            <TabBar {...props} />
          </>
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabContext>
  );
}
