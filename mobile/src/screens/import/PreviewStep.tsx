import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { CatchRow } from '@/components/catches/CatchRow';
import { InlineMessage } from '@/components/InlineMessage';
import type { BadRow } from '@/utils/catchCsv/parseCatchRows';
import type { ImportPreview, ImportRow } from '@/utils/catchImport/previewImport';
import { formatCatchCount } from '@/utils/counts';

import { AdditionNotices } from './AdditionNotices';
import type { ImportDraft, StepOf } from './importSteps';
import { type PreviewTab, PreviewTabs } from './PreviewTabs';

const TAB_HINTS: Record<PreviewTab, string> = {
  additions: 'These will be added to your Logbook.',
  duplicates: 'Already in your Logbook, so they’re skipped.',
  errors: 'These rows are skipped. Fix them and import the file again: nothing is added twice.',
};

function getInitialTab({ additions, errors }: ImportPreview): PreviewTab {
  if (additions.length > 0) {
    return 'additions';
  }
  return errors.length > 0 ? 'errors' : 'duplicates';
}

function BadRowItem({ line, message }: BadRow): ReactElement {
  return (
    <View accessible role="listitem" className="flex-row items-start gap-3 py-3">
      <Badge label={`Line ${line}`} tone="error" className="min-w-[68px] justify-center" />
      <AppText className="flex-1 pt-[3px]">{message}</AppText>
    </View>
  );
}

interface PreviewStepProps {
  step: StepOf<'preview'>;
  onDraftChange: (draft: ImportDraft) => void;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function PreviewStep({
  step,
  onDraftChange,
  onConfirm,
  onPickFile,
}: PreviewStepProps): ReactElement {
  const { preview, hasFailed } = step;
  const [tab, setTab] = useState(getInitialTab(preview));
  const rows: (ImportRow | BadRow)[] = preview[tab];
  const additionCount = preview.additions.length;
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => ('record' in row ? row.record.id : String(row.line))}
        getItemType={(row) => ('record' in row ? 'catch' : 'error')}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {'record' in item ? (
              <CatchRow record={item.record} showsDate />
            ) : (
              <BadRowItem {...item} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2 pt-3">
            {hasFailed && (
              <InlineMessage
                tone="error"
                title="Nothing was imported"
                message="Free up some space on this phone and try again."
              />
            )}
            <PreviewTabs preview={preview} value={tab} onChange={setTab} />
            {tab === 'additions' && <AdditionNotices step={step} onDraftChange={onDraftChange} />}
            <AppText variant="caption" color="muted" className="px-0.5">
              {TAB_HINTS[tab]}
            </AppText>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
      />
      <BottomBar>
        {additionCount > 0 ? (
          <Button
            label={`Import ${formatCatchCount(additionCount)}`}
            icon="download-outline"
            onPress={onConfirm}
            className="flex-1"
          />
        ) : (
          <Button
            label="Choose another file"
            variant="secondary"
            onPress={onPickFile}
            className="flex-1"
          />
        )}
      </BottomBar>
    </>
  );
}
