import type { ReactElement } from 'react';
import { Linking, Pressable } from 'react-native';

import type { Attribution } from '@/types/api';

import { AppText } from '../AppText';

/** Credits the weather source, as its license requires wherever readings are shown. */
export function WeatherAttribution({ attribution }: { attribution: Attribution }): ReactElement {
  const { text, url } = attribution;
  if (url === undefined) {
    return (
      <AppText variant="caption" color="muted">
        {text}
      </AppText>
    );
  }
  return (
    <Pressable
      role="link"
      aria-label={text}
      onPress={() => void Linking.openURL(url)}
      // The padding makes a 48 pt target, and the margin keeps it from adding height.
      className="-my-4 self-start py-4 active:opacity-70"
    >
      <AppText variant="caption" color="muted" className="underline">
        {text}
      </AppText>
    </Pressable>
  );
}
