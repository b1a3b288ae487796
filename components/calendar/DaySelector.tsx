import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";

/** The row is pinned above a list, which needs the height. */
const MAX_FONT_SCALE = 1.4;

interface DaySelectorProps {
  /** Company dates, in ascending order. */
  dates: readonly string[];
  value: string;
  onChange: (date: string) => void;
  /** Returns a short line under the day's number, such as "5 visits". */
  getCaption?: (date: string) => string;
}

/** A row of days. It scrolls when they do not fit, and keeps the selected one in view. */
export function DaySelector({
  dates,
  value,
  onChange,
  getCaption,
}: DaySelectorProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatDate, formatNumber } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [viewWidth, setViewWidth] = useState(0);

  const selectedCenter = (contentWidth * (dates.indexOf(value) + 0.5)) / dates.length;
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - viewWidth / 2),
      animated: false,
    });
  }, [selectedCenter, viewWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => {
        const isSelected = date === value;
        const caption = getCaption?.(date);
        const secondaryColor = isSelected ? "onSelected" : "textSecondary";
        const numberColor = date === today ? "accent" : "text";
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={[formatDate(date, "full"), caption].filter(Boolean).join(", ")}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color={secondaryColor}
            >
              {formatDate(date, "weekday")}
            </AppText>
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="section"
              color={isSelected ? "onSelected" : numberColor}
              isNumeric
            >
              {formatNumber(date.slice(-2))}
            </AppText>
            {caption ? (
              <AppText
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                variant="caption"
                color={secondaryColor}
                style={styles.caption}
              >
                {caption}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  day: {
    flexGrow: 1,
    alignItems: "center",
    minWidth: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  caption: { fontSize: 11, lineHeight: 16 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
