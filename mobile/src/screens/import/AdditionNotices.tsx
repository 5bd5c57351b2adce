import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { ToggleRow } from '@/components/ToggleRow';
import { useIsPro } from '@/hooks/useUser';
import { MAX_NEW_LAKE_COUNT } from '@/utils/catchImport/lakes';
import { formatCount, formatNameList } from '@/utils/counts';

import { type ImportDraft, listLakesToSave, type StepOf } from './importSteps';

const MAX_LISTED_LAKE_COUNT = 4;

interface AdditionNoticesProps {
  step: StepOf<'preview'>;
  onDraftChange: (draft: ImportDraft) => void;
}

/** What the import will do beyond adding its catches as written. */
export function AdditionNotices({ step, onDraftChange }: AdditionNoticesProps): ReactElement {
  const { draft, preview } = step;
  const isPro = useIsPro();
  const newLakes = useMemo(
    () => (step.draft.savesNewLakes ? listLakesToSave(step) : step.draft.newLakes),
    [step],
  );
  const untimedCount = preview.additions.filter((row) => row.hasApproximateTime).length;
  const lakeLimit = isPro
    ? `One import saves up to ${MAX_NEW_LAKE_COUNT} lakes`
    : 'A free account keeps one lake';
  return (
    <>
      {newLakes.length > 0 && (
        <Card className="px-4 py-2">
          <ToggleRow
            label={`Save ${formatCount(newLakes.length, 'new lake')}`}
            description={formatNameList(
              newLakes.map(({ name }) => name),
              MAX_LISTED_LAKE_COUNT,
            )}
            value={draft.savesNewLakes}
            onChange={(savesNewLakes) =>
              onDraftChange({ ...draft, savesNewLakes, lakeAnswers: new Map() })
            }
          />
        </Card>
      )}
      {draft.excessLakeCount > 0 && (
        <InlineMessage
          tone="info"
          icon="water"
          message={`${lakeLimit}, so ${formatCount(draft.excessLakeCount, 'lake')} in this file won’t be saved. Every catch still shows under All waters.`}
        />
      )}
      {untimedCount > 0 && (
        <InlineMessage
          tone="info"
          icon="time"
          message={`${formatCount(untimedCount, 'catch has', 'catches have')} no exact time. A blank time becomes noon.`}
        />
      )}
    </>
  );
}
