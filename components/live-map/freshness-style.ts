import type { ColorName, Tone } from "@/constants/theme";
import type { Freshness } from "@/utils/freshness";

export const FRESHNESS_STYLES: Record<Freshness, { pinColor: ColorName; tone: Tone }> = {
  fresh: { pinColor: "pinFresh", tone: "success" },
  stale: { pinColor: "pinStale", tone: "warning" },
  old: { pinColor: "pinOld", tone: "neutral" },
};
