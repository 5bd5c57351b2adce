import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/OptionSheet';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { useLakes } from '@/hooks/useLakes';
import { quoteCell } from '@/utils/catchCsv/cells';
import type { LakeQuestion } from '@/utils/catchImport/lakes';
import { formatCatchCount, formatCount } from '@/utils/counts';
import { listLakeOptions, type Option } from '@/utils/options';

import type { ImportDraft } from './importSteps';

interface LakeFieldProps {
  label: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (lakeId: string) => void;
}

function formatQuestionLabel(
  { lakeName, catchCount }: LakeQuestion,
  questionCount: number,
): string {
  if (lakeName !== '') {
    return `${formatCatchCount(catchCount)} from ${quoteCell(lakeName)}`;
  }
  return questionCount > 1
    ? formatCount(catchCount, 'other catch', 'other catches')
    : formatCatchCount(catchCount);
}

function LakeField({ label, options, value, onChange }: LakeFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder="Pick a lake"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Pick a lake"
        options={options}
        value={value}
        onChange={(lakeId = '') => onChange(lakeId)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

interface LakesStepProps {
  draft: ImportDraft;
  questions: LakeQuestion[];
  onSubmit: (draft: ImportDraft) => void;
}

export function LakesStep({ draft, questions, onSubmit }: LakesStepProps): ReactElement {
  const savedLakes = useLakes();
  const [lakeAnswers, setLakeAnswers] = useState(draft.lakeAnswers);
  const lakes = draft.savesNewLakes ? [...savedLakes, ...draft.newLakes] : savedLakes;
  const options = [...listLakeOptions(lakes), { value: '', label: 'Skip these catches' }];
  return (
    <>
      <ScreenScrollView>
        <SectionCard icon="location-outline" title="Where were these caught?">
          <AppText color="muted">
            These rows have no coordinates. They count in your Logbook and Insights under the lake
            you pick, without a pin on the map.
          </AppText>
          {questions.map((question) => (
            <LakeField
              key={question.lakeName}
              label={formatQuestionLabel(question, questions.length)}
              options={options}
              value={lakeAnswers.get(question.lakeName)}
              onChange={(lakeId) =>
                setLakeAnswers(new Map(lakeAnswers).set(question.lakeName, lakeId))
              }
            />
          ))}
        </SectionCard>
        <AppText variant="caption" color="muted" className="px-0.5">
          Lake not listed? Skip those catches, add it under Lakes, and import this file again.
          Nothing is added twice.
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Continue"
          isDisabled={questions.some(({ lakeName }) => !lakeAnswers.has(lakeName))}
          onPress={() => onSubmit({ ...draft, lakeAnswers })}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
