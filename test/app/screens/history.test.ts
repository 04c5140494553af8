import { screen } from '@testing-library/react-native';
import {
  openTab,
  performAccessibilityAction,
  pressButton,
  pressDialogButton,
} from '../../support/app/interactions';
import { advanceTimers, renderApp } from '../../support/app/renderApp';
import { fakeServer } from '../../support/phone/fakeServer';

let backend;

beforeEach(() => {
  backend = fakeServer();
  backend.addDebrief('debrief-1');
});

async function openHistory() {
  await renderApp(backend);
  await openTab('History');
}

it('does not report an empty history before the first sync', async () => {
  backend.isReachable = false;
  await openHistory();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText(/No debriefs yet/)).toBeNull();
});

it('syncs immediately on "Try again"', async () => {
  backend.isReachable = false;
  await openHistory();
  // Lets the retry back-off grow well past the time that a press advances.
  await advanceTimers(16_000);
  backend.isReachable = true;
  await pressButton('Try again');

  expect(screen.getByText('Mothlight Studio')).toBeOnTheScreen();
});

it('opens a debrief through the "activate" accessibility action', async () => {
  await openHistory();
  await performAccessibilityAction(
    screen.getByTestId('history-row'),
    'activate',
  );

  expect(screen.getByText('It went well.')).toBeOnTheScreen();
});

it('deletes a debrief through the "delete" accessibility action', async () => {
  await openHistory();
  await performAccessibilityAction(screen.getByTestId('history-row'), 'delete');
  await pressDialogButton('Delete this debrief?', 'Delete');

  expect(backend.callables.deleteDebrief).toHaveBeenCalledWith({
    debriefId: 'debrief-1',
  });
});
