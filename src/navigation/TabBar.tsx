import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Translation } from '../i18n/translations';
import { createStyles, SPACING } from '../theme';
import type { TabParamList } from './types';

interface TabAppearance {
  labelKey: keyof Translation['common']['tabs'];
  icon: IconName;
  selectedIcon: IconName;
}

const APPEARANCE_BY_TAB: Record<keyof TabParamList, TabAppearance> = {
  Discover: { labelKey: 'discover', icon: 'compass-outline', selectedIcon: 'compass' },
  Orders: { labelKey: 'orders', icon: 'shopping-outline', selectedIcon: 'shopping' },
  Today: { labelKey: 'today', icon: 'view-dashboard-outline', selectedIcon: 'view-dashboard' },
  Dishes: { labelKey: 'dishes', icon: 'bowl-mix-outline', selectedIcon: 'bowl-mix' },
  Points: { labelKey: 'points', icon: 'map-marker-outline', selectedIcon: 'map-marker' },
  Inbox: { labelKey: 'inbox', icon: 'bell-outline', selectedIcon: 'bell' },
  Profile: { labelKey: 'profile', icon: 'account-outline', selectedIcon: 'account' },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function openTab(route: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = APPEARANCE_BY_TAB[route.name as keyof TabParamList];
        const label = t(`common.tabs.${labelKey}`);
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
            haptic="selection"
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
              <CountBadge count={badgeCount} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  icon: { paddingHorizontal: SPACING.xs },
}));
