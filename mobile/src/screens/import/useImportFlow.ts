import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useIsPro } from '@/hooks/useUser';
import { runImport } from '@/stores/importActions';
import type { FormatAnswers } from '@/utils/catchCsv/questions';
import { InvalidFileError, type Table } from '@/utils/catchCsv/table';

import {
  type ImportDraft,
  type ImportStep,
  listLakesToSave,
  openDocument,
  parseTable,
  resolveDraft,
  type StepOf,
} from './importSteps';

interface ImportFlow {
  step: ImportStep;
  fileName: string;
  pickFile: () => void;
  submitFormat: (table: Table, answers: FormatAnswers) => void;
  submitDraft: (draft: ImportDraft) => void;
  confirmImport: (step: StepOf<'preview'>) => void;
  restartImport: () => void;
}

export function useImportFlow(): ImportFlow {
  const account = useAccount();
  const isPro = useIsPro();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [fileName, setFileName] = useState('');

  function showRefusal(error: unknown): void {
    const refusal =
      error instanceof InvalidFileError
        ? error.message
        : 'This file couldn’t be opened. Try again.';
    setStep({ name: 'start', refusal });
  }

  function loadStep(nextStep: Promise<ImportStep>): void {
    setStep({ name: 'reading' });
    nextStep.then(setStep, showRefusal);
  }

  async function pickFile(): Promise<void> {
    const document = await account.device.documents.pickCsvDocument();
    if (document) {
      setFileName(document.fileName);
      loadStep(openDocument(account, isPro, document));
    }
  }

  async function storeCatches(previewStep: StepOf<'preview'>): Promise<void> {
    const { preview } = previewStep;
    const catches = preview.additions.map(({ record }) => record);
    const onProgress = (storedCount: number): void =>
      setStep({ name: 'importing', storedCount, totalCount: catches.length });
    onProgress(0);
    const lakes = listLakesToSave(previewStep);
    const manifest = await runImport(account, { fileName, lakes, catches, onProgress });
    setStep({ name: 'done', preview, manifest });
    void notificationAsync(NotificationFeedbackType.Success);
  }

  return {
    step,
    fileName,
    pickFile: () => void pickFile().catch(showRefusal),
    submitFormat: (table, answers) => loadStep(parseTable(account, isPro, table, answers)),
    submitDraft: (draft) => loadStep(resolveDraft(account, draft)),
    confirmImport: (previewStep) =>
      void storeCatches(previewStep).catch(() => setStep({ ...previewStep, hasFailed: true })),
    restartImport: () => setStep({ name: 'start' }),
  };
}
