import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import App from '../../../App';
import { DEMO_FIREBASE_OPTIONS } from '../../../dev/app/connectEmulators';
import { testGoogle } from '../../../dev/app/identities';
import { fakeDevice } from '../../support/phone/fakeDevice';

const app = initializeApp(DEMO_FIREBASE_OPTIONS);
const auth = initializeAuth(app, { persistence: inMemoryPersistence });
const identity = { google: testGoogle };

describe('after a start-up error', () => {
  let device;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    ({ device } = fakeDevice());
    jest.spyOn(device, 'openStore').mockImplementation(() => {
      throw new Error('SQLITE_CANTOPEN');
    });
    render(<App services={{ firebase: { app, auth }, device, identity }} />);
  });

  it('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('hides the splash screen', () => {
    expect(device.hideSplash).toHaveBeenCalled();
  });

  it('recovers on "Try again"', async () => {
    device.openStore.mockRestore();
    await fireEventAsync.press(
      screen.getByRole('button', { name: 'Try again' }),
    );

    expect(
      await screen.findByText('Email me a code', {}, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });
});
