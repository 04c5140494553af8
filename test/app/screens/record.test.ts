import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import {
  fillField,
  performAccessibilityAction,
  pressButton,
} from '../../support/app/interactions';
import { advanceTimers, renderApp } from '../../support/app/renderApp';
import { fakeServer } from '../../support/phone/fakeServer';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let phone;

beforeEach(async () => {
  phone = await renderApp(fakeServer());
  await pressButton('Start New Debrief');
  await fillField('Company', 'Acme');
  await fillField('Role title', 'Designer');
});

async function recordSeconds(seconds, levelDb?) {
  await pressButton('Start recording');
  await act(() => phone.speak(seconds, levelDb));
}

it('pauses with the reason when the app is backgrounded', async () => {
  await recordSeconds(5);
  await act(async () => phone.setForeground(false));

  expect(screen.getByText(/Afterword left the screen/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
});

it('announces the pause when a call stops the recorder', async () => {
  await recordSeconds(5);
  await advanceTimers(3000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('perhaps for a call'),
  );
});

it('renders a warning as a live region for TalkBack', async () => {
  await recordSeconds(5, -70);

  expect(screen.getByText(/We can’t hear you/)).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

it('warns when 15 s remain', async () => {
  await recordSeconds(105);

  expect(screen.getByText(/Nearly there/)).toBeOnTheScreen();
});

it('seeks through the "increment" accessibility action', async () => {
  await recordSeconds(20);
  await pressButton('Stop');
  await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');

  expect(screen.getByText('0:05 / 0:20')).toBeOnTheScreen();
});

it('warns after several seconds with no sound', async () => {
  await recordSeconds(5, -70);

  expect(screen.getByText(/We can’t hear you/)).toBeOnTheScreen();
});

it('shows an error when the recorder fails to start', async () => {
  phone.device.recorder.start.mockRejectedValueOnce(new Error('EBUSY'));
  await pressButton('Start recording');

  expect(screen.getByText(/Recording couldn’t start/)).toBeOnTheScreen();
});

it('keeps the typed details when the disk is full', async () => {
  phone.isDiskFull = true;
  await pressButton('Start recording');

  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
});

it('asks before leaving on the hardware back button', async () => {
  await recordSeconds(5);
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByText('Discard this debrief?')).toBeOnTheScreen();
});
