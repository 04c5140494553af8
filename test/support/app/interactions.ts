import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

export async function pressButton(name, container = screen) {
  await fireEventAsync.press(container.getByRole('button', { name }));
  await advanceTimers();
}

export const pressDialogButton = (dialogTitle, name) =>
  pressButton(name, within(screen.getByLabelText(dialogTitle)));

/** The Jest preset renders for iOS, where a tab has the button role. */
export const openTab = name => pressButton(name);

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
