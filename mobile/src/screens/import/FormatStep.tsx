import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import type { IconName } from '@/components/Icon';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { quoteCell } from '@/utils/catchCsv/cells';
import { MEASUREMENTS } from '@/utils/catchCsv/measurements';
import type { FormatAnswers, FormatInspection, FormatQuestion } from '@/utils/catchCsv/questions';
import type { Option } from '@/utils/options';
import { formatInZone } from '@/utils/time';

const HEADINGS: Record<FormatQuestion['field'], { icon: IconName; title: string }> = {
  dateOrder: { icon: 'calendar-outline', title: 'Which day is this?' },
  weight: { icon: 'scale-outline', title: 'Weights are in' },
  length: { icon: 'resize-outline', title: 'Lengths are in' },
  depth: { icon: 'water-outline', title: 'Depths are in' },
  waterTemp: { icon: 'thermometer-outline', title: 'Water temps are in' },
};

function listAnswerOptions(question: FormatQuestion): Option<string>[] {
  if (question.field !== 'dateOrder') {
    return MEASUREMENTS[question.field].units.map((unit) => ({ value: unit, label: unit }));
  }
  return Object.entries(question.readings).map(([dateOrder, { year, month, day }]) => ({
    value: dateOrder,
    label: formatInZone(Date.UTC(year, month - 1, day), 'UTC', 'MMM D, YYYY'),
  }));
}

interface FormatStepProps {
  inspection: FormatInspection;
  onSubmit: (answers: FormatAnswers) => void;
}

export function FormatStep({ inspection, onSubmit }: FormatStepProps): ReactElement {
  const { questions } = inspection;
  const [answers, setAnswers] = useState(inspection.answers);
  return (
    <>
      <ScreenScrollView>
        <AppText color="muted" className="px-0.5">
          This file can be read more than one way. Your answers apply to every row.
        </AppText>
        {questions.map((question) => (
          <SectionCard
            key={question.field}
            {...HEADINGS[question.field]}
            subtitle={`Line ${question.line} says ${quoteCell(question.text)}`}
          >
            <ChipGroup
              label={HEADINGS[question.field].title}
              options={listAnswerOptions(question)}
              value={answers[question.field]}
              onChange={(answer) => setAnswers({ ...answers, [question.field]: answer })}
            />
          </SectionCard>
        ))}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Continue"
          isDisabled={questions.some(({ field }) => answers[field] === undefined)}
          onPress={() => onSubmit(answers)}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
