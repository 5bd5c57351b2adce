import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface HorizontalRadioGroupProps extends ScrollViewProps {
  label: string;
}

/** A scrolling row whose children have the `radio` role. */
export function HorizontalRadioGroup({
  label,
  ...scrollViewProps
}: HorizontalRadioGroupProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
