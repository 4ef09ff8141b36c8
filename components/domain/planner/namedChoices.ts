import type { Choice } from '@/components/ui/ChipGroup';

/** Lists one chip choice for each group or node. */
export function listNamedChoices(records: { id: string; name: string }[]): Choice<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
