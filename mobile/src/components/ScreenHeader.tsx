import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A longer title, such as a lake or lure name, is set smaller and may wrap. */
const MAX_LARGE_TITLE_LENGTH = 14;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the titles one button, such as the lake switcher. */
  menu?: { label: string; onPress: () => void };
  hasBackButton?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  menu,
  hasBackButton = false,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titles = (
    <>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="on-action"
        numberOfLines={2}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <View className="flex-row items-center gap-1">
          <AppText weight="medium" color="on-action" numberOfLines={1} className="shrink">
            {subtitle}
          </AppText>
          {menu && <Icon name="chevron-down" size={16} color="on-action" />}
        </View>
      )}
    </>
  );
  return (
    <View
      style={{ paddingTop: insets.top + 8 }}
      className="z-10 flex-row items-center gap-3 overflow-hidden rounded-b-sheet px-4 pb-3"
    >
      <BrandGradient />
      <FocusedStatusBar style="light" />
      {hasBackButton && (
        <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      {menu ? (
        <Pressable
          role="button"
          aria-label={menu.label}
          onPress={menu.onPress}
          className="min-h-14 flex-1 justify-center active:opacity-70"
        >
          {titles}
        </Pressable>
      ) : (
        <View className="min-h-14 flex-1 justify-center">{titles}</View>
      )}
      {/* The spacer keeps white text off the gradient's light end. */}
      {actions ?? <View className="w-5" />}
    </View>
  );
}
