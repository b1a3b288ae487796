import * as Battery from "expo-battery";

import { nativeBattery } from "@/adapters/native/battery";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.759999, 76],
  [0, 0],
  [-1, null],
])("a battery level of %d is the percentage %s", async (level, expected) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);

  expect(await nativeBattery.getPercentage()).toBe(expected);
});
