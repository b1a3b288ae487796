import type { IconName } from "./Icon";
import type { Option } from "./option";

/** Converts a table of labels to the options of a picker, in the table's order. */
export function listOptions<Value extends string>(
  table: Record<Value, { label: string; icon?: IconName }>,
): Option<Value>[] {
  return (Object.keys(table) as Value[]).map((value) => {
    const { label, icon } = table[value];
    return { value, label, icon };
  });
}
