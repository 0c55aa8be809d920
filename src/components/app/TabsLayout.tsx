import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useLayout } from '@/hooks/useLayout';

import { DESTINATIONS } from './destinations';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            activeName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {DESTINATIONS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
