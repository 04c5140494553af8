import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

async function pressByRole(role, name, container = screen) {
  await fireEventAsync.press(container.getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = name => pressByRole('button', name);

export const pressDialogButton = (dialogTitle, name) =>
  pressByRole('button', name, within(screen.getByLabelText(dialogTitle)));

export const openTab = name => pressByRole('tab', name);

export function fillField(label, text) {
  const input = screen
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
  return fireEventAsync.changeText(input, text);
}

/** Sends the event that VoiceOver or TalkBack sends for a custom action. */
export async function performAccessibilityAction(element, actionName) {
  await fireEventAsync(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTimers();
}
