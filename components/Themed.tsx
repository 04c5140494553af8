import { ApplicationProvider } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { mapping, themes } from '../styles/theme';

/** Follows the system's light or dark setting. */
export function Themed({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ApplicationProvider
      mapping={mapping}
      theme={isDark ? themes.dark : themes.light}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ApplicationProvider>
  );
}
