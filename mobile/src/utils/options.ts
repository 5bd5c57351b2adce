import type { LakeInput } from '@/types/records';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Lists a label table's entries in declaration order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function listLakeOptions(lakes: LakeInput[]): Option<string>[] {
  return lakes.map(({ id, name }) => ({ value: id, label: name }));
}
