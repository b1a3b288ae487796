import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import {
  AppText,
  Card,
  ListRow,
  RowGroup,
  SectionHeader,
  TintedIcon,
  Touchable,
} from "@/components/ui";
import { spacing, type Tone } from "@/constants/theme";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useLayout } from "@/hooks/theme/use-layout";

import { MENU_SECTIONS, type MenuItem } from "./menu";

const MIN_FOUR_COLUMN_WIDTH = 360;

/** A rep's few items are rows. A manager has three times as many, which fit better as tiles. */
export function MoreMenu(): ReactElement {
  const { role } = useCurrentMember();
  const { isStacked } = useLayout();
  const Section = role === "rep" || isStacked ? MenuRows : MenuTiles;
  return (
    <>
      {MENU_SECTIONS.map(({ title, tone, items }) => {
        const visibleItems = items.filter((item) => item.roles.includes(role));
        if (visibleItems.length === 0) return null;
        return (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <Section items={visibleItems} tone={role === "rep" ? "accent" : tone} />
          </Fragment>
        );
      })}
    </>
  );
}

interface SectionProps {
  items: readonly MenuItem[];
  tone: Tone;
}

function MenuRows({ items, tone }: SectionProps): ReactElement {
  return (
    <RowGroup>
      {items.map(({ title, subtitle, icon, href }) => (
        <ListRow
          key={title}
          aria-label={title}
          title={title}
          subtitle={subtitle}
          icon={icon}
          tone={tone}
          onPress={() => router.push(href)}
        />
      ))}
    </RowGroup>
  );
}

function MenuTiles({ items, tone }: SectionProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? "33.3%" : "25%";
  return (
    <Card style={styles.grid}>
      {items.map(({ title, subtitle, icon, href }) => (
        <Touchable
          key={title}
          aria-label={title}
          accessibilityHint={subtitle}
          onPress={() => router.push(href)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <TintedIcon name={icon} tone={tone} size={48} />
          <AppText variant="chip" align="center">
            {title}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: spacing.sm },
  tile: { alignItems: "center", gap: 6, paddingHorizontal: 2, paddingVertical: spacing.sm },
});
