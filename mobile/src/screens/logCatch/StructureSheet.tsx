import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { ChipGroup } from '@/components/ChipGroup';
import { STRUCTURE_LABELS } from '@/constants/labels';
import type { CatchFormValues } from '@/types/catchDraft';
import { listOptions } from '@/utils/options';

const STRUCTURE_OPTIONS = listOptions({ ...STRUCTURE_LABELS, '': 'None' });

interface StructureSheetProps {
  isVisible: boolean;
  value: CatchFormValues['structureTag'];
  onChange: (value: CatchFormValues['structureTag']) => void;
  onClose: () => void;
}

export function StructureSheet({
  isVisible,
  value,
  onChange,
  onClose,
}: StructureSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Structure" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-4">
        <ChipGroup
          label="Structure"
          options={STRUCTURE_OPTIONS}
          value={value}
          onChange={(structureTag) => {
            onClose();
            onChange(structureTag);
          }}
        />
      </ScrollView>
    </BottomSheet>
  );
}
