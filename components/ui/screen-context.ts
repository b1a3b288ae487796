import { createContext } from "react";

import { spacing } from "@/constants/theme";

/** The padding that keeps the end of a list clear of the home bar and the floating action. */
export const BottomPaddingContext = createContext<number>(spacing.xxl);
