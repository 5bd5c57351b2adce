import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useAccountMutation } from '@/hooks/useAccount';
import { exportCatches, type ExportFormat } from '@/stores/catchExport';

import { BottomSheet } from '../BottomSheet';
import { InlineMessage } from '../InlineMessage';
import { ListRow } from '../ListRow';
import { RetryMessage } from '../RetryMessage';

const EMPTY_MESSAGES: Record<ExportFormat, string> = {
  csv: 'Nothing to export yet. Log a catch first.',
  gpx: 'None of your catches has a pin yet, so there are no waypoints.',
};

interface ExportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Adds a row that starts an import. */
  onImport?: () => void;
}

export function ExportSheet({ isVisible, onClose, onImport }: ExportSheetProps): ReactElement {
  const exportMutation = useAccountMutation(exportCatches);

  function startExport(format: ExportFormat): void {
    if (!exportMutation.isPending) {
      exportMutation.mutate(format);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={onImport ? 'Import and export' : 'Export catches'}
      subtitle="Your catches are yours. Free, even offline."
      onClose={onClose}
      onHidden={exportMutation.reset}
    >
      <ScrollView contentContainerClassName="gap-4 px-4 pb-5 pt-1">
        {exportMutation.isPending && <InlineMessage tone="info" message="Preparing your file…" />}
        {exportMutation.data === 'empty' && (
          <InlineMessage tone="info" message={EMPTY_MESSAGES[exportMutation.variables]} />
        )}
        {exportMutation.isError && (
          <RetryMessage
            message="Couldn’t share the file. Free up some space and try again."
            onRetry={() => startExport(exportMutation.variables)}
          />
        )}
        <ListRow
          icon="grid-outline"
          label="Export spreadsheet (CSV)"
          description="Every catch, with weather and exact spots"
          onPress={() => startExport('csv')}
        />
        <ListRow
          icon="navigate-outline"
          label="Export waypoints (GPX)"
          description="Your pins, for a chartplotter or fish finder"
          onPress={() => startExport('gpx')}
        />
        {onImport && (
          <View className="border-t border-border pt-4">
            <ListRow
              icon="download-outline"
              label="Import catches"
              description="From a spreadsheet, Anglers’ Log or Laydown"
              onPress={onImport}
            />
          </View>
        )}
      </ScrollView>
    </BottomSheet>
  );
}
