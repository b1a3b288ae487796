import type { ComponentType } from "react";

export interface DatePickerProps {
  mode: "date" | "time";
  /** 'YYYY-MM-DD' in "date" mode and 'HH:mm' in "time" mode, with no timezone. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /**
   * A "dialog" picker opens on mount, then calls `onChange` or `onDismiss` once.
   * An "inline" picker is a view that calls `onChange` on every change.
   */
  presentation: "dialog" | "inline";
  Picker: ComponentType<DatePickerProps>;
}
