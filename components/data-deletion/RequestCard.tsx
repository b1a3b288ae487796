import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Card, CardHeader, StatusChip } from "@/components/ui";
import { DELETION_STATUSES } from "@/constants/data-deletion";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { DeletionRequest } from "@/types/entities";

interface RequestCardProps {
  request: DeletionRequest;
  title: string;
  leading?: ReactNode;
  children?: ReactNode;
}

export function RequestCard({ request, title, leading, children }: RequestCardProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const companyTime = useCompanyTime();
  const { status, reason, refusalReason, createdAt, decidedAt, isErasing } = request;
  const { label, tone } = DELETION_STATUSES[status];
  return (
    <Card>
      <CardHeader
        leading={leading}
        title={title}
        subtitle={`Asked ${formatDate(companyTime.getDate(createdAt), "short")}`}
        trailing={
          request.revision === 0 ? (
            <UnsentChip id={request.id} />
          ) : (
            <StatusChip label={isErasing ? "Deleting" : label} tone={isErasing ? "info" : tone} />
          )
        }
      />
      {reason ? <AppText>“{reason}”</AppText> : null}
      {decidedAt && (
        <View style={styles.decision}>
          <AppText variant="label" color="textSecondary">
            {label} on {formatDate(companyTime.getDate(decidedAt), "withYear")}
          </AppText>
          <AppText>{refusalReason ?? describeErasure(request)}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

function describeErasure({ isErasing }: DeletionRequest): string {
  return isErasing
    ? "The account is gone. Its records are being deleted now."
    : "The account and its personal records are gone. Order totals were kept.";
}

const useStyles = createThemedStyles(({ colors }) => ({
  decision: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
}));
