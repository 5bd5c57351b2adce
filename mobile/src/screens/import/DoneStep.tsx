import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CatchRow } from '@/components/catches/CatchRow';
import { Icon, type IconName } from '@/components/Icon';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { selectBestFive } from '@/utils/bestFive';
import { formatCatchCount, formatCount } from '@/utils/counts';

import { FishSchool } from './FishSchool';
import type { StepOf } from './importSteps';
import { UndoImportButton } from './UndoImportButton';

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-3 pl-1">
      <Icon name={icon} />
      <AppText color="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

interface DoneStepProps {
  step: StepOf<'done'>;
  onOpenLogbook: () => void;
  onUndone: () => void;
}

export function DoneStep({ step, onOpenLogbook, onUndone }: DoneStepProps): ReactElement {
  const { manifest } = step;
  const { additions, duplicates, errors } = step.preview;
  const [biggestBass] = useMemo(
    () => selectBestFive(additions.map(({ record }) => record)),
    [additions],
  );
  return (
    <>
      <ScreenScrollView>
        <Card className="gap-3 p-4">
          <FishSchool />
          <View className="flex-row items-center gap-2 pt-1">
            <Icon name="checkmark-circle" size={28} color="success" />
            <AppText role="heading" aria-live="polite" variant="heading" className="flex-1">
              {`${formatCatchCount(manifest.catchIds.length)} added`}
            </AppText>
          </View>
          {manifest.lakeIds.length > 0 && (
            <SummaryLine
              icon="water-outline"
              text={`${formatCount(manifest.lakeIds.length, 'new lake')} saved`}
            />
          )}
          {duplicates.length > 0 && (
            <SummaryLine
              icon="copy-outline"
              text={`${formatCount(duplicates.length, 'duplicate')} skipped`}
            />
          )}
          {errors.length > 0 && (
            <SummaryLine
              icon="alert-circle-outline"
              text={`${formatCount(errors.length, 'problem row')} skipped`}
            />
          )}
          <SummaryLine icon="partly-sunny-outline" text="Past weather fills in as they sync" />
        </Card>
        {biggestBass && (
          <SectionCard icon="trophy-outline" title="Biggest bass">
            <CatchRow record={biggestBass} showsDate />
          </SectionCard>
        )}
      </ScreenScrollView>
      <BottomBar>
        <UndoImportButton manifest={manifest} onUndone={onUndone} className="min-w-28" />
        <Button label="Open Logbook" onPress={onOpenLogbook} className="flex-1" />
      </BottomBar>
    </>
  );
}
