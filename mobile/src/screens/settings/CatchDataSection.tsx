import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ExportSheet } from '@/components/catches/ExportSheet';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { ToggleRow } from '@/components/ToggleRow';
import { useAccountMutation } from '@/hooks/useAccount';
import { useDeviceSettings } from '@/hooks/usePreferences';
import { updateDeviceSettings } from '@/stores/preferenceActions';

export function CatchDataSection(): ReactElement {
  const navigation = useNavigation();
  const settings = useDeviceSettings();
  const settingsUpdate = useAccountMutation(updateDeviceSettings);
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <SectionCard icon="fish" title="Your catches" subtitle="Private, and always yours to take">
      <ToggleRow
        icon="cellular-outline"
        label="Upload clips on cellular"
        description={
          settings.isVideoOnCellularEnabled ? 'Clips use your data plan' : 'Clips wait for Wi-Fi'
        }
        value={settings.isVideoOnCellularEnabled}
        onChange={(isVideoOnCellularEnabled) => settingsUpdate.mutate({ isVideoOnCellularEnabled })}
      />
      {settingsUpdate.isError && (
        <InlineMessage tone="error" message="Couldn’t change that setting. Try again." />
      )}
      <ListRow
        icon="download-outline"
        label="Import catches"
        description="From a spreadsheet or Anglers’ Log"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="share-outline"
        label="Export catches"
        description="To a spreadsheet or a chartplotter"
        onPress={() => setIsExportOpen(true)}
      />
      <ExportSheet isVisible={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </SectionCard>
  );
}
