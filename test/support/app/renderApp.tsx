import { act, renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Themed } from '../../../components/Themed';
import { ServicesContext, SessionContext } from '../../../hooks/contexts';
import '../../../i18n';
import { Navigation } from '../../../navigation/Navigation';
import { fakeDevice } from '../phone/fakeDevice';
import { USER } from '../phone/fakeServer';
import { sessionOn } from '../phone/session';

/**
 * Renders the app signed in as `USER`, on fake timers. `backend` is a `fakeServer()`.
 * No `Billing` is provided, as in a release build. Returns the fake device.
 */
export async function renderApp(backend) {
  jest.useFakeTimers();
  const phone = fakeDevice();
  const { session, becomes: setUser } = sessionOn(phone, {
    [USER.uid]: backend,
  });
  await setUser(USER);

  await renderAsync(
    <ServicesContext value={{ device: phone.device }}>
      <GestureHandlerRootView>
        <Themed>
          <SessionContext value={session}>
            <Navigation />
          </SessionContext>
        </Themed>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await advanceTimers();
  return phone;
}

export const advanceTimers = (durationMs = 500) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
