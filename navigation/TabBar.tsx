import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import {
  AccountIcon,
  HistoryIcon,
  HomeIcon,
  PatternsIcon,
} from '../components/icons';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, size, space } from '../styles/tokens';
import type { TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Home: HomeIcon,
  History: HistoryIcon,
  Patterns: PatternsIcon,
  Account: AccountIcon,
};

// iOS has no trait for `role="tab"`, so VoiceOver would read it as static text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet(themedStyles);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        return (
          <Tappable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <View style={[styles.circle, isActive && styles.active]}>
              <Icon
                glyph={GLYPHS[name]}
                colour={isActive ? 'onBrand' : 'muted'}
              />
            </View>
            <Text
              variant="caption"
              colour={isActive ? 'link' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {t(`tab.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const themedStyles = StyleService.create({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: 'card',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: size.badge,
    height: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: 'card',
  },
  active: { backgroundColor: 'brand' },
});
