import type { TextStyle } from "react-native";

const lightColors = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  inset: "#F1F5F9",
  border: "#E2E8F0",
  inputBorder: "#CBD5E1",
  backdrop: "#0F172A",

  text: "#0F172A",
  textSecondary: "#475569",
  placeholder: "#64748B",

  accent: "#C2410C",
  accentTint: "#FFF7ED",
  accentFill: "#C2410C",
  onFill: "#FFFFFF",
  // `brand` and `brandEnd` are for decoration: white text on them has a contrast of 2.8.
  brand: "#F97316",
  brandEnd: "#EF4444",

  selected: "#1C2432",
  onSelected: "#FFFFFF",
  segment: "#FFFFFF",

  hero: "#1C2432",
  heroEnd: "#2A3850",
  heroInset: "#434C5E",
  onHero: "#FFFFFF",
  onHeroSecondary: "#CBD5E1",
  onHeroAccent: "#FDBA74",
  onHeroSuccess: "#6EE7B7",
  onHeroDanger: "#FCA5A5",

  success: "#047857",
  successTint: "#ECFDF5",
  warning: "#B45309",
  warningTint: "#FFFBEB",
  danger: "#B91C1C",
  dangerTint: "#FEF2F2",
  dangerFill: "#B91C1C",
  info: "#0369A1",
  infoTint: "#E0F2FE",

  chartPrimary: "#EA580C",
  chartSecondary: "#CBD5E1",

  pinFresh: "#047857",
  pinStale: "#B45309",
  pinOld: "#64748B",
  pinCluster: "#1C2432",
  pinOutline: "#FFFFFF",
  mapTrail: "#EA580C",
  mapLand: "#E9EEF3",
  mapRoad: "#FFFFFF",
  mapPark: "#D3EAD5",
  mapWater: "#C3DFF5",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  page: "#0B1220",
  card: "#161F30",
  inset: "#212C41",
  border: "#2A3650",
  inputBorder: "#43516C",
  backdrop: "#000000",

  text: "#F1F5F9",
  textSecondary: "#B4C0D3",
  placeholder: "#94A3B8",

  accent: "#FB923C",
  accentTint: "#38241B",

  selected: "#E2E8F0",
  onSelected: "#0F172A",
  segment: "#3A4863",

  hero: "#1F2B42",
  heroEnd: "#2F4060",
  heroInset: "#46567A",

  success: "#6EE7B7",
  successTint: "#10322D",
  warning: "#FCD34D",
  warningTint: "#352B15",
  danger: "#FCA5A5",
  dangerTint: "#3D1D26",
  info: "#7DD3FC",
  infoTint: "#11304A",

  chartPrimary: "#FB923C",
  chartSecondary: "#52617E",

  pinCluster: "#334155",
  mapTrail: "#FB923C",
  mapLand: "#141C2B",
  mapRoad: "#263248",
  mapPark: "#17322B",
  mapWater: "#14304B",
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style property. */
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: "0 4px 14px rgba(15, 23, 42, 0.06)",
    floating: "0 6px 18px rgba(15, 23, 42, 0.18)",
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: "0 4px 14px rgba(0, 0, 0, 0.2)",
    floating: "0 6px 18px rgba(0, 0, 0, 0.5)",
  },
};

/** The foreground and background tokens of chips, banners, avatars and icon containers. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "inset" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  info: { foreground: "info", background: "infoTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 12, input: 14, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  contentMaxWidth: 720,
  formMaxWidth: 480,
  tabletMinWidth: 768,
  tabletMinHeight: 600,
} as const;

export const ANIMATION_DURATION_MS = 240;

export const fonts = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
