import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, ProgressBar, RowGroup } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useSetupProgress } from "@/hooks/setup/use-setup-progress";

/** Leads an admin to the checklist until all of its steps are done. */
export function SetupPrompt(): ReactElement | null {
  const { doneCount, stepCount, hasOpenSteps } = useSetupProgress();
  if (!hasOpenSteps) return null;
  return (
    <RowGroup>
      <ListRow
        title="Set up your company"
        subtitle={`${doneCount} of ${stepCount} steps done`}
        icon="rocket-launch-outline"
        onPress={() => router.push("/setup")}
      >
        <View style={{ marginTop: spacing.xs }}>
          <ProgressBar label="Setup progress" progress={doneCount / stepCount} />
        </View>
      </ListRow>
    </RowGroup>
  );
}
