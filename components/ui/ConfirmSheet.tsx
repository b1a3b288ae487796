import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetControlProps } from "./Sheet";

interface ConfirmSheetProps extends SheetControlProps {
  subtitle?: string;
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet, so that it can stay open while the action runs. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={{ gap: spacing.sm, marginTop: spacing.xs }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
