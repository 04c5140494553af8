import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Themed } from './components/Themed';
import { ServicesContext, SessionContext, useServices } from './hooks/contexts';
import './i18n';
import { Navigation } from './navigation/Navigation';
import type { Services } from './services/platform';
import { firebaseServer } from './services/server/firebaseServer';
import { createSession } from './services/session/session';
import { firebaseSignIn } from './services/session/signIn';
import { CrashScreen } from './src/crash/CrashScreen';

function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [session] = useState(() =>
    createSession({
      ...services,
      signIn: firebaseSignIn(services),
      serverFor: uid => firebaseServer(services.firebase, uid),
    }),
  );
  useEffect(() => session.start(), [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export default function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Themed>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={services.device.hideSplash}
              >
                <SessionProvider>
                  <Navigation />
                </SessionProvider>
              </ErrorBoundary>
            </Themed>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
