import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon, KeyboardProvider, type IconName } from '@/components/common';
import { createTheme, type VitaeTheme } from '@/config/theme';
import { useStoreValue } from '@/hooks/useStores';
import { selectSettings } from '@/store/recordSelectors';

import { applySystemTheme } from './applySystemTheme';
import { GestureRoot } from './GestureRoot';

/** Paper's own icons have an image role without a name; these are hidden from screen readers. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

function createNavigationTheme({ dark, colors }: VitaeTheme): Theme {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
    },
  };
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useStoreValue('recordStore', (state) => selectSettings(state).theme);
  const accent = useStoreValue('recordStore', (state) => selectSettings(state).accent);
  const followsDevice = themeSetting === 'system';
  const themeName = followsDevice ? systemThemeName : themeSetting;
  const theme = useMemo(() => createTheme(themeName, accent), [themeName, accent]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    applySystemTheme(theme, followsDevice);
  }, [theme, followsDevice]);

  return (
    <GestureRoot style={styles.root}>
      <KeyboardProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {children}
          </ThemeProvider>
        </PaperProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
