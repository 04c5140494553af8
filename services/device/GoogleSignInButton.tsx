import { GoogleSigninButton as NativeButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';
import type { SignInButtonProps } from '../platform';

export function GoogleSignInButton({ onPress }: SignInButtonProps) {
  return (
    <NativeButton
      size={NativeButton.Size.Wide}
      style={styles.button}
      onPress={onPress}
    />
  );
}

// The default width, 312, overflows the content area of a 320-point screen.
const styles = StyleSheet.create({ button: { width: '100%' } });
