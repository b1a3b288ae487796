import { radius, sizes } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

/** The outline that text inputs and picker fields share. */
export const useInputBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  endButton: { marginRight: -10 },
}));
