import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';

import { useLayout } from '@/hooks/useLayout';

import { DESTINATIONS, getDestinationName } from './destinations';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export function TabsLayout(): ReactElement {
  const { isWide } = useLayout();
  // Back from a screen that a link opened leads to the tab that the screen belongs to.
  const [initialRouteName] = useState(getDestinationName(usePathname()));
  return (
    <Tabs
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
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
