import type { IconName } from "./Icon";

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}
