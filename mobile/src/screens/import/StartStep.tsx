import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getLastImport } from '@/stores/importActions';
import { formatCatchCount, formatCount } from '@/utils/counts';
import { formatAge } from '@/utils/relativeTime';
import { formatBytes } from '@/utils/units';

import { FishSchool } from './FishSchool';
import { UndoImportButton } from './UndoImportButton';

const SOURCES: { icon: IconName; title: string; hint: string }[] = [
  {
    icon: 'grid-outline',
    title: 'A spreadsheet',
    hint: 'Saved as CSV from Excel or Sheets',
  },
  { icon: 'book-outline', title: 'Anglers’ Log', hint: 'The catches file from its CSV export' },
  {
    icon: 'share-outline',
    title: 'Laydown',
    hint: 'Your own export, minus photos',
  },
];

const COLUMN_NAMES = [
  'Time',
  'Lake',
  'Species',
  'Weight',
  'Length',
  'Lure',
  'Color',
  'Technique',
  'Latitude',
  'Longitude',
  'Water temp',
  'Depth',
  'Structure',
  'Notes',
];

function LastImportCard(): ReactElement | null {
  const nowMs = useCurrentTimeMs();
  const { data: manifest } = useDatabaseQuery({
    queryKey: ['lastImport'],
    tables: ['metadata'],
    read: getLastImport,
  });
  if (!manifest) {
    return null;
  }
  return (
    <Card role="region" aria-label="Last import" className="flex-row items-center gap-3 p-4">
      <View className="flex-1">
        <AppText variant="overline" color="muted">
          Last import
        </AppText>
        <AppText weight="semibold" numberOfLines={1}>
          {manifest.fileName}
        </AppText>
        <AppText variant="caption" color="muted">
          {`${formatCatchCount(manifest.catchIds.length)} · ${formatAge(manifest.importedAtMs, nowMs)}`}
        </AppText>
      </View>
      <UndoImportButton manifest={manifest} />
    </Card>
  );
}

interface StartStepProps {
  fileName: string;
  refusal?: string;
  onPickFile: () => void;
}

export function StartStep({ fileName, refusal, onPickFile }: StartStepProps): ReactElement {
  return (
    <>
      <ScreenScrollView>
        {refusal !== undefined && (
          <InlineMessage
            tone="error"
            title={`Couldn’t import ${fileName || 'that file'}`}
            message={refusal}
          />
        )}
        <Card className="gap-4 p-4">
          <FishSchool />
          <View>
            <AppText role="heading" variant="heading">
              Bring every fish along
            </AppText>
            <AppText color="muted">You see a preview first, and you can undo it.</AppText>
          </View>
          {SOURCES.map(({ icon, title, hint }) => (
            <View key={title} accessible className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <View className="flex-1">
                <AppText weight="semibold">{title}</AppText>
                <AppText variant="caption" color="muted">
                  {hint}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
        <LastImportCard />
        <SectionCard
          icon="list-outline"
          title="Columns"
          subtitle="The date and any others, in any order"
        >
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label="Date" tone="action" />
            {COLUMN_NAMES.map((name) => (
              <Badge key={name} label={name} />
            ))}
          </View>
          <AppText variant="caption" color="muted">
            {`Up to ${formatBytes(MAX_IMPORT_BYTES)} and ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')} per file.`}
          </AppText>
        </SectionCard>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Choose a CSV file"
          icon="document-text-outline"
          onPress={onPickFile}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
