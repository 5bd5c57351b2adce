import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ImportPreview } from '@/utils/catchImport/previewImport';
import { formatInteger } from '@/utils/counts';
import { listOptions } from '@/utils/options';

export type PreviewTab = keyof ImportPreview;

const TABS = listOptions<PreviewTab>({
  additions: 'New',
  duplicates: 'Duplicates',
  errors: 'Problems',
});
const COUNT_COLORS = { additions: 'accent', duplicates: 'foreground', errors: 'error' } as const;

interface PreviewTabsProps {
  preview: ImportPreview;
  value: PreviewTab;
  onChange: (tab: PreviewTab) => void;
}

export function PreviewTabs({ preview, value, onChange }: PreviewTabsProps): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {TABS.map(({ value: tab, label }) => {
        const count = preview[tab].length;
        const isSelected = tab === value;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={`${label}: ${count}`}
            aria-selected={isSelected}
            disabled={count === 0}
            onPress={() => onChange(tab)}
            className={`min-w-[29%] grow items-center rounded-card border-2 px-1 py-2 active:opacity-70 ${isSelected ? 'border-accent bg-tint' : 'border-border bg-surface'}`}
          >
            <AppText variant="title" color={count === 0 ? 'muted' : COUNT_COLORS[tab]}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption" weight="semibold" color={isSelected ? 'on-tint' : 'muted'}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
