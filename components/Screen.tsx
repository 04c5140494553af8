import { StyleService, useStyleSheet } from '@ui-kitten/components';
import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../styles/tokens';
import { layout, Stack } from './Layout';
import { TopBar, type TopBarProps } from './TopBar';

const REVEAL_MARGIN = 140;
const RevealContext = createContext<(view: View | null) => void>(() => {});

/** Gives a function that scrolls the screen to one of its views. */
export const useReveal = () => use(RevealContext);

interface PageProps {
  bar?: TopBarProps;
  children: ReactNode;
}

/** For a screen that does its own scrolling. */
export function Page({ bar, children }: PageProps) {
  const styles = useStyleSheet(themedStyles);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {bar && <TopBar {...bar} />}
      {children}
    </View>
  );
}

interface Props extends PageProps {
  /** Stays in reach, above the home bar or the keyboard. */
  footer?: ReactNode;
}

export function Screen({ bar, footer, children }: Props) {
  const styles = useStyleSheet(themedStyles);
  const { bottom } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  const reveal = useCallback(
    (view: View | null) => {
      if (content.current) {
        view?.measureLayout(content.current, (_, y) =>
          scroll.current?.scrollTo({ y: y - REVEAL_MARGIN, animated }),
        );
      }
    },
    [animated],
  );

  return (
    <Page bar={bar}>
      <KeyboardAwareScrollView
        ref={scroll}
        tabIndex={0}
        bottomOffset={footerHeight + space.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.grow,
          !footer && { paddingBottom: bottom },
        ]}
      >
        <Stack
          ref={content}
          gap="lg"
          collapsable={false}
          style={styles.content}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </Stack>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Stack
            gap="sm"
            style={[styles.footer, { paddingBottom: bottom + space.lg }]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const themedStyles = StyleService.create({
  page: { flex: 1, backgroundColor: 'page' },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: 'page',
  },
});
