import { AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet, useColorScheme } from 'react-native';
import { radius, size } from '../../styles/tokens';
import type { SignInButtonProps } from '../platform';

export function AppleSignInButton({ onPress }: SignInButtonProps) {
  const isDarkMode = useColorScheme() === 'dark';
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={
        isDarkMode ? AppleButton.Style.WHITE : AppleButton.Style.BLACK
      }
      cornerRadius={radius.button}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { height: size.control } });
