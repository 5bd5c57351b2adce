import type { ReactElement } from 'react';

import { InlineMessage } from './InlineMessage';

interface RetryMessageProps {
  message: string;
  onRetry: () => unknown;
}

export function RetryMessage({ message, onRetry }: RetryMessageProps): ReactElement {
  return (
    <InlineMessage tone="error" message={message} action={{ label: 'Retry', onPress: onRetry }} />
  );
}
