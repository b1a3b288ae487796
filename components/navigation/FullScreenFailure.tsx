import type { ReactElement } from "react";
import { View } from "react-native";

import { FailureState } from "@/components/ui";
import { useTheme } from "@/hooks/theme/use-theme";

interface FullScreenFailureProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FullScreenFailure(props: FullScreenFailureProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, justifyContent: "center", backgroundColor: colors.page }}>
      <FailureState {...props} />
    </View>
  );
}
