import * as Battery from "expo-battery";

import type { BatteryAdapter } from "@/adapters/types";

export const nativeBattery: BatteryAdapter = {
  async getPercentage() {
    const level = await Battery.getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
