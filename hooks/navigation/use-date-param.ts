import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useToday } from "@/hooks/use-company-time";

/** A company date that the route parameter `name` holds. An absent or invalid one is today. */
export function useDateParam(name: string): [string, (date: string) => void] {
  const params = useLocalSearchParams();
  const date = z.iso.date().catch(useToday()).parse(params[name]);
  return [date, (nextDate) => router.setParams({ [name]: nextDate })];
}
