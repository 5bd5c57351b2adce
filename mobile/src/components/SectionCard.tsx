import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SectionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  icon,
  title,
  subtitle,
  trailing,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card role="region" aria-label={title} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
