import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';

export function CatchReadError({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <ErrorState
      title="Couldn’t open your catches"
      hint="They’re still on this phone."
      onRetry={onRetry}
    />
  );
}
