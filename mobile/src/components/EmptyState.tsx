import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 size-20 items-center justify-center rounded-full border border-tint-border bg-tint">
        <Icon name={icon} size={36} color="accent" />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="max-w-72 text-center">
        {hint}
      </AppText>
      <Button label={action.label} onPress={action.onPress} className="mt-3 w-full max-w-64" />
    </View>
  );
}
