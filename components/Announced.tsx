import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type Props as TextProps } from './Text';

/** Text that a screen reader speaks when it appears or changes. */
export function Announced(props: TextProps & { children: string }) {
  const { children } = props;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);
  // React Native maps `aria-live` on View, but not on Text.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
