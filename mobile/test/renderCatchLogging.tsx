import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ToastHost } from '@/components/ToastHost';
import { useLogCatch } from '@/hooks/useLogCatch';
import { useWarmPosition } from '@/hooks/useWarmPosition';
import { LogCatchSheet } from '@/screens/logCatch/LogCatchSheet';

import { buildLakeInput } from './builders';
import { buildFix } from './catchLoggingFixtures';
import { createAppWrapper } from './renderWithAccount';
import { openTestAccount, type TestAccount, type TestAccountOptions } from './testAccount';

export const TEST_LAKE = buildLakeInput();

/** The part of the Map that logging depends on. */
function LogButtons(): ReactElement {
  const { openLogCatch, quickLog } = useLogCatch();
  useWarmPosition(true);
  return (
    <>
      <Button label="Log catch" onPress={openLogCatch} />
      <Button label="Quick log" onPress={quickLog} />
    </>
  );
}

/** Renders `content` with the Log Catch sheet and toasts, as the navigator does. */
export async function renderCatchLogging(
  app: TestAccount,
  content: ReactNode = <LogButtons />,
): Promise<void> {
  await render(
    <>
      {content}
      <LogCatchSheet />
      <ToastHost />
    </>,
    { wrapper: createAppWrapper(app) },
  );
}

/** Launches offline on TEST_LAKE, by default with a warm fix. */
export async function launchOnLake({
  hasFix = true,
  ...options
}: TestAccountOptions & { hasFix?: boolean } = {}): Promise<TestAccount> {
  const app = await openTestAccount({ lakes: [TEST_LAKE], isOnline: false, ...options });
  await renderCatchLogging(app);
  if (hasFix) {
    await act(() => app.device.location.emitFix(buildFix()));
  }
  return app;
}

export async function saveOpenDraft(): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name: 'Save catch', disabled: false }));
  await screen.findByText('Saved, will sync');
}
