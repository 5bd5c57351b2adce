import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SHADOWS } from '@/constants/theme';

import type { TabParamList } from './routes';

const TAB_ICONS = {
  Map: 'map',
  Lakes: 'water',
  Plan: 'compass',
  Insights: 'stats-chart',
} as const satisfies Record<keyof TabParamList, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    // The negative margin puts the screen behind the bar's rounded corners.
    <View
      role="tablist"
      style={[SHADOWS.floating, { paddingBottom: Math.max(insets.bottom - 10, 6) }]}
      className="-mt-4 flex-row rounded-t-sheet bg-surface px-2 pt-2"
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            className="flex-1 items-center gap-0.5 active:opacity-70"
          >
            <View
              className={`size-10 items-center justify-center rounded-full ${isSelected ? 'bg-action' : 'bg-inset'}`}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? 'on-action' : 'muted'}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'accent' : 'muted'}
              numberOfLines={1}
            >
              {route.name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
