import { createContext } from "react";
import type { View } from "react-native";

import { spacing } from "@/constants/theme";

/** The padding that keeps the end of a list clear of the home bar and the floating action. */
export const BottomPaddingContext = createContext<number>(spacing.xxl);

/** Scrolls the screen to one of its views. Null in a sheet and in a list. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
