import { Pressable } from 'react-native';

// Test doubles for the two native sign-in views, with the libraries' static constants.

export function AppleButton({ onPress }) {
  return <Pressable role="button" aria-label="Apple" onPress={onPress} />;
}
AppleButton.Type = { CONTINUE: 'Continue' };
AppleButton.Style = { WHITE: 'White', BLACK: 'Black' };

export function GoogleSigninButton({ onPress }) {
  return <Pressable role="button" aria-label="Google" onPress={onPress} />;
}
GoogleSigninButton.Size = { Wide: 1 };
