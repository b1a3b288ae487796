import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { goBack } from "@/hooks/navigation/go-back";
import { createThemedStyles } from "@/hooks/theme/use-theme";

/** Starts the title under the last stop of the route that `AuthHero` draws. */
const BACK_AREA_HEIGHT = 112;

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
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
