import type { ValueCount } from '@/types/insights';
import { listOptions, type Option } from '@/utils/options';

/** Returns one entry per label, in the labels' order, with 0 for a value without catches. */
export function listLabeledCounts<Value extends string>(
  labels: Record<Value, string>,
  counts: ValueCount<Value>[],
): (Option<Value> & ValueCount<Value>)[] {
  return listOptions(labels).map((option) => ({
    ...option,
    count: counts.find(({ value }) => value === option.value)?.count ?? 0,
  }));
}
