import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Gear } from '@/types/api';

interface TackleRow {
  label: string;
  /** A row without a value is omitted. */
  value: string | undefined;
  leading?: ReactNode;
}

/** Lists `rows`, then the rod, reel and line. */
export function TackleTable({ rows, gear }: { rows: TackleRow[]; gear: Gear }): ReactElement {
  const allRows: TackleRow[] = [
    ...rows.filter((row) => row.value),
    { label: 'Rod', value: gear.rod },
    { label: 'Reel', value: gear.reel },
    { label: 'Line', value: gear.line },
  ];
  return (
    <View className="rounded-control bg-background px-3">
      {allRows.map(({ label, value, leading }, index) => (
        <View
          key={label}
          accessible
          className={`min-h-11 flex-row items-center gap-2 py-2 ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <AppText color="muted" className="mr-auto shrink-0 pr-2">
            {label}
          </AppText>
          {leading}
          <AppText weight="semibold" className="shrink text-right">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
