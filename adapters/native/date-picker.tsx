import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { getCalendars } from "expo-localization";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform, useColorScheme } from "react-native";

import type { DatePickerAdapter, DatePickerProps } from "@/adapters/date-picker";
import { darkTheme, lightTheme } from "@/constants/theme";

/** A time is shown on this date, on which no timezone skips an hour. */
const TIME_REFERENCE_DATE = "2001-01-10";

interface NativeOptions {
  mode: DatePickerProps["mode"];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
}

/** The native pickers work in the phone's timezone, so values are read and written in it. */
function toNativeOptions({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): NativeOptions {
  return {
    mode,
    value: dayjs(mode === "date" ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate(),
    minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf("day").toDate() : undefined,
    onValueChange: (_event, date) =>
      onChange(dayjs(date).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm")),
  };
}

function InlinePicker(props: DatePickerProps): ReactElement {
  const { colors } = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <DateTimePicker
      {...toNativeOptions(props)}
      display={props.mode === "date" ? "inline" : "spinner"}
      accentColor={colors.accent}
      style={{ alignSelf: "center" }}
    />
  );
}

/** Opens the dialog once. The library's component resets the selection on each render. */
function DialogPicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeOptions(props),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

export const nativeDatePicker: DatePickerAdapter =
  Platform.OS === "android"
    ? { presentation: "dialog", Picker: DialogPicker }
    : { presentation: "inline", Picker: InlinePicker };
