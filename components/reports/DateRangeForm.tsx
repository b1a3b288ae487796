import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button, DateField } from "@/components/ui";
import { useToday } from "@/hooks/use-company-time";
import { dateRangeSchema, type DateRange } from "@/utils/report-filters";

interface DateRangeFormProps {
  defaultValues: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeForm({ defaultValues, onSubmit }: DateRangeFormProps): ReactElement {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(dateRangeSchema),
    // The error of `to` depends on `from` too, so only a submit validates both.
    reValidateMode: "onSubmit",
  });
  return (
    <>
      <DateField control={control} name="from" label="First day" maxDate={today} />
      <DateField control={control} name="to" label="Last day" maxDate={today} />
      <Button label="Show report" onPress={handleSubmit((range) => onSubmit(range))} />
    </>
  );
}
