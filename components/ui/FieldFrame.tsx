import { use, type ReactElement, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues, RefCallBack } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { ScrollToViewContext } from "./screen-context";
import type { Action } from "./SectionHeader";
import { TextButton } from "./TextButton";

/** What every form field takes. `Output` is the type that the form's zod schema produces. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** A link at the end of the label's line. */
  labelAction?: Action;
  /** The `ref` of a field without a text input. An invalid submit then scrolls to the field. */
  registerField?: RefCallBack;
  children: ReactNode;
}

/** The label above a control, and the hint or the error under it. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  labelAction,
  registerField,
  children,
}: FieldFrameProps): ReactElement {
  const { isStacked } = useLayout();
  const scrollToView = use(ScrollToViewContext);

  // The form calls `focus` on its first invalid field, and on a phone a View ignores that call.
  function registerView(view: View | null): void {
    if (view) registerField?.({ focus: () => scrollToView?.(view) });
  }

  return (
    <View ref={registerView} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" style={styles.text}>
          {label}
        </AppText>
        {labelAction && <TextButton {...labelAction} style={!isStacked && styles.labelAction} />}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  labelAction: { marginVertical: -13 },
});
