import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, ButtonRow, Card, ListRow, RowGroup } from "@/components/ui";
import { spacing } from "@/constants/theme";

import type { SetupStepContent } from "./setup-steps";

interface SetupStepCardProps {
  content: SetupStepContent;
  count: number;
}

export function SetupStepCard({ content, count }: SetupStepCardProps): ReactElement {
  const { title, description, icon, describeResult, listHref, actions } = content;
  if (count > 0) {
    return (
      <RowGroup>
        <ListRow
          title={title}
          subtitle={`Done · ${describeResult(count)}`}
          icon="check"
          tone="success"
          onPress={() => router.push(listHref)}
        />
      </RowGroup>
    );
  }
  return (
    <Card aria-label={title} style={{ paddingTop: spacing.xs, gap: 0 }}>
      <ListRow title={title} subtitle={description} icon={icon} />
      <ButtonRow>
        {actions.map(({ label, href }, index) => (
          <Button
            key={label}
            label={label}
            size="compact"
            variant={index === 0 ? "tinted" : "secondary"}
            onPress={() => router.push(href)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
