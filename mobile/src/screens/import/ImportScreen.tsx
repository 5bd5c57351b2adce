import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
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
  const canRestart = ['format', 'lakes', 'preview'].includes(step.name);

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'start':
        return (
          <StartStep
            key={step.refusal}
            fileName={fileName}
            refusal={step.refusal}
            onPickFile={flow.pickFile}
          />
        );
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
        title="Import"
        subtitle={step.name === 'start' ? 'Your past catches' : fileName}
        actions={
          canRestart && (
            <IconButton icon="refresh" label="Start over" onPress={flow.restartImport} />
          )
        }
        hasBackButton
      />
      {renderStep()}
    </View>
  );
}
