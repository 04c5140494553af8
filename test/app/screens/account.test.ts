import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
} from '../../support/app/interactions';
import { renderApp } from '../../support/app/renderApp';
import { fakeServer } from '../../support/phone/fakeServer';

it('reports that buying is unavailable without a Billing adapter', async () => {
  await renderApp(fakeServer());
  await openTab('Account');
  await pressButton('Buy Credits');

  expect(screen.getByText('Buying is unavailable')).toBeOnTheScreen();
});

it('warns before signing out with unsent changes', async () => {
  const backend = fakeServer();
  backend.addDebrief('debrief-1');
  await renderApp(backend);
  backend.isReachable = false;
  await pressButton(/Mothlight Studio/);
  await fillField('Your notes', 'Unsent note');
  await pressButton('Back');

  await openTab('Account');
  await pressButton('Sign out');
  expect(screen.getByText('Sign out before it’s all sent?')).toBeOnTheScreen();
});
