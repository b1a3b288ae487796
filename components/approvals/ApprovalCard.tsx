import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Avatar, Card, Checkbox } from "@/components/ui";
import { spacing } from "@/constants/theme";

import { DecisionButtons, type DecisionLabels } from "./DecisionButtons";

/** What an ApprovalList passes to each of its cards. */
export interface ApprovalControls {
  labels: DecisionLabels;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onApprove: () => void;
  onReject: () => void;
}

interface ApprovalCardProps {
  controls: ApprovalControls;
  /** Names the record for screen readers, such as "Corner Basket". */
  subject: string;
  memberName: string;
  caption: string;
  /** A formatted amount at the end of the header. */
  amount?: string;
  children: ReactNode;
}

export function ApprovalCard({
  controls,
  subject,
  memberName,
  caption,
  amount,
  children,
}: ApprovalCardProps): ReactElement {
  const { isSelecting, isSelected, onToggle, ...decisionProps } = controls;
  return (
    <Card aria-label={subject}>
      <View style={styles.header}>
        {isSelecting ? (
          <Checkbox
            label={`Select ${subject}`}
            isLabelHidden
            isChecked={isSelected}
            onChange={onToggle}
          />
        ) : (
          <Avatar name={memberName} />
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle">{memberName}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        {amount ? (
          <AppText variant="section" isNumeric>
            {amount}
          </AppText>
        ) : null}
      </View>
      {children}
      {!isSelecting && <DecisionButtons {...decisionProps} subject={subject} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  text: { flex: 1, minWidth: 96, gap: 2 },
});
