import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { NewsToast } from '../components/NewsToast';
import { AccountContext, useServices, useSession } from '../hooks/contexts';
import { useObservable } from '../hooks/useObservable';
import { BuyCreditsScreen } from '../src/credits/BuyCreditsScreen';
import { DebriefScreen } from '../src/debrief/DebriefScreen';
import { EditDetailsScreen } from '../src/details/EditDetailsScreen';
import { NewDebriefScreen } from '../src/details/NewDebriefScreen';
import { RecordScreen } from '../src/record/RecordScreen';
import { CodeScreen } from '../src/signIn/CodeScreen';
import { SignInScreen } from '../src/signIn/SignInScreen';
import { usePalette } from '../styles/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

function Screens({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const colors = { ...DefaultTheme.colors, background: usePalette().page };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={device.hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const session = useObservable(useSession());
  switch (session.phase) {
    case 'starting':
      return null;
    case 'broken':
      throw session.error;
    case 'signedOut':
      return (
        <Screens>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Screens>
      );
    case 'signedIn':
      return (
        <AccountContext key={session.account.uid} value={session.account}>
          <Screens>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewDebrief" component={NewDebriefScreen} />
            <Stack.Screen name="Record" component={RecordScreen} />
            <Stack.Screen
              name="Debrief"
              component={DebriefScreen}
              getId={({ params }) => params.id}
            />
            <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
            <Stack.Screen name="BuyCredits" component={BuyCreditsScreen} />
          </Screens>
          <NewsToast />
        </AccountContext>
      );
  }
}
