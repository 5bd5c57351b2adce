import { Fragment, type ReactElement } from 'react';

import type { Units } from '@/types/api';
import { getWeightParts } from '@/utils/units';

import { AppText, type TextVariant } from '../AppText';

const UNIT_FONT_SIZES = {
  hero: 20,
  display: 16,
  headline: 16,
  title: 13,
  heading: 12,
  subheading: 12,
} as const satisfies Partial<Record<TextVariant, number>>;

interface WeightTextProps {
  weightLb: number;
  units: Units;
  variant?: keyof typeof UNIT_FONT_SIZES;
}

/** A weight with large figures and small units. Its text equals formatWeight's. */
export function WeightText({
  weightLb,
  units,
  variant = 'heading',
}: WeightTextProps): ReactElement {
  const parts = getWeightParts(weightLb, units);
  return (
    <AppText variant={variant} weight="bold">
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index === 0 ? value : ` ${value}`}
          <AppText
            // A nested text's line height applies to the whole line, so the variant must match.
            variant={variant}
            weight="semibold"
            color="muted"
            style={{ fontSize: UNIT_FONT_SIZES[variant], letterSpacing: 0 }}
          >
            {` ${unit}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
