import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { goBack } from "@/hooks/navigation/go-back";
import { createThemedStyles } from "@/hooks/theme/use-theme";

/** The height above the title, which holds the back button and the drawn route. */
export const BACK_AREA_HEIGHT = 108;

export interface StepText {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepText): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.backArea}>
        <IconButton
          icon="arrow-left"
          label="Back"
          variant="plain"
          color="onHero"
          onPress={goBack}
          style={styles.back}
        />
      </View>
      <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText color="onHeroSecondary">{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.xs, paddingBottom: spacing.xxl },
  backArea: { height: BACK_AREA_HEIGHT, paddingTop: spacing.md },
  back: { marginLeft: -spacing.sm, backgroundColor: colors.heroInset },
}));
