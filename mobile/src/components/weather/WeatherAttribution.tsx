import type { ReactElement } from 'react';
import { Linking, Pressable } from 'react-native';

import type { Attribution } from '@/types/api';

import { AppText } from '../AppText';

/** Extends a line of caption text to a 48 pt touch target. */
const HIT_SLOP = 16;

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
      hitSlop={HIT_SLOP}
      onPress={() => void Linking.openURL(url)}
      className="self-start active:opacity-70"
    >
      <AppText variant="caption" color="muted" className="underline">
        {text}
      </AppText>
    </Pressable>
  );
}
