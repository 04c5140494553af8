import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import App from '../../../App';
import { DEMO_FIREBASE_OPTIONS } from '../../../dev/app/connectEmulators';
import { testGoogle } from '../../../dev/app/identities';
import { fakeDevice } from '../../support/phone/fakeDevice';

it('the error boundary recovers from a start-up error on "Try again"', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const app = initializeApp(DEMO_FIREBASE_OPTIONS);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const { device } = fakeDevice();
  const openStore = jest.spyOn(device, 'openStore').mockImplementation(() => {
    throw new Error('SQLITE_CANTOPEN');
  });
  const identity = { google: testGoogle };

  render(<App services={{ firebase: { app, auth }, device, identity }} />);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(device.hideSplash).toHaveBeenCalled();

  openStore.mockRestore();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
