import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

import { DoneStep } from './DoneStep';
import { FormatStep } from './FormatStep';
import { LakesStep } from './LakesStep';
import { PreviewStep } from './PreviewStep';
import { ImportingStep, ReadingStep } from './ProgressSteps';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const flow = useImportFlow();
  const { step, fileName } = flow;

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'start':
        return <StartStep fileName={fileName} refusal={step.refusal} onPickFile={flow.pickFile} />;
      case 'reading':
        return <ReadingStep />;
      case 'format':
        return (
          <FormatStep
            inspection={step.inspection}
            onSubmit={(answers) => flow.submitFormat(step.table, answers)}
          />
        );
      case 'lakes':
        return (
          <LakesStep draft={step.draft} questions={step.questions} onSubmit={flow.submitDraft} />
        );
      case 'preview':
        return (
          <PreviewStep
            step={step}
            onDraftChange={flow.submitDraft}
            onConfirm={() => flow.confirmImport(step)}
            onPickFile={flow.pickFile}
          />
        );
      case 'importing':
        return <ImportingStep step={step} />;
      case 'done':
        return (
          <DoneStep
            step={step}
            onOpenLogbook={() => navigation.popTo('Logbook')}
            onUndone={flow.restartImport}
          />
        );
    }
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title="Import catches"
        subtitle={step.name === 'start' ? undefined : fileName}
        hasBackButton
      />
      {renderStep()}
    </View>
  );
}
