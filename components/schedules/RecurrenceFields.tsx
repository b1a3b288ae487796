import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";

import { AppText, Banner, ChoiceField, DateField, FieldFrame, Touchable } from "@/components/ui";
import { radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import {
  formatInterval,
  formatWeekday,
  INTERVALS_IN_WEEKS,
  listOccurrences,
  type ScheduleFields,
  type ScheduleFormValues,
  WEEKDAYS,
} from "@/utils/schedules";

const PREVIEW_DATE_COUNT = 3;
/** The window width at which seven touch targets fit in one row. */
const MIN_ONE_ROW_WIDTH = 360;
const INTERVAL_OPTIONS = INTERVALS_IN_WEEKS.map((weekCount) => ({
  value: String(weekCount),
  label: formatInterval(weekCount),
}));

export interface ScheduleControlProps {
  control: Control<ScheduleFormValues, unknown, ScheduleFields>;
}

interface RecurrenceFieldsProps extends ScheduleControlProps {
  /** The first date that saving the form affects. */
  firstDate: string;
}

/** When a schedule is due, with the next dates that follow from it. */
export function RecurrenceFields({ control, firstDate }: RecurrenceFieldsProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const [weekdays, interval, startDate, endDate] = useWatch({
    control,
    name: ["weekdays", "intervalWeeks", "startDate", "endDate"],
  });
  const recurrence = { weekdays, intervalWeeks: Number(interval), startDate, endDate };
  const nextDates = listOccurrences(recurrence, firstDate, PREVIEW_DATE_COUNT);
  const preview = nextDates.map((date) => formatDate(date, "medium")).join(" · ");
  return (
    <>
      <WeekdaysField control={control} />
      <ChoiceField
        control={control}
        name="intervalWeeks"
        label="Repeat"
        options={INTERVAL_OPTIONS}
      />
      <DateField control={control} name="startDate" label="Starts" minDate={today} />
      <DateField
        control={control}
        name="endDate"
        label="Ends (optional)"
        minDate={startDate}
        isClearable
      />
      {weekdays.length > 0 && (
        <Banner
          icon="calendar-sync-outline"
          tone={preview ? "info" : "warning"}
          message={preview ? `Next: ${preview}` : "None of these days is left before the end date."}
        />
      )}
    </>
  );
}

function WeekdaysField({ control }: ScheduleControlProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const {
    field: { ref: registerField, ...field },
    fieldState,
  } = useController({ control, name: "weekdays" });

  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_ONE_ROW_WIDTH;

  function toggleWeekday(toggled: number): void {
    field.onChange(WEEKDAYS.filter((day) => field.value.includes(day) !== (day === toggled)));
  }

  return (
    <FieldFrame registerField={registerField} label="Days" errorMessage={fieldState.error?.message}>
      <View role="group" aria-label="Days" style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const isChosen = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isNarrow && styles.wrappedDay, isChosen && styles.chosenDay]}
            >
              <AppText variant="label" color={isChosen ? "onSelected" : "textSecondary"}>
                {formatWeekday(weekday, formatters)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: "row", flexWrap: "wrap", gap: 3 },
  day: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,

    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  wrappedDay: { flexGrow: 0, flexBasis: "24%" },
  chosenDay: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
