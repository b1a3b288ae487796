import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { darkTheme, lightTheme } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: { getColorScheme: () => "dark", addListener: jest.fn(), removeListeners: jest.fn() },
}));

test("the theme follows a change of the system's colour scheme", () => {
  const { result } = renderHook(useTheme);
  expect(result.current).toBe(darkTheme);

  act(() => DeviceEventEmitter.emit("appearanceChanged", { colorScheme: "light" }));

  expect(result.current).toBe(lightTheme);
});
