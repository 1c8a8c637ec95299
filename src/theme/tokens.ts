const LIGHT_COLORS = {
  background: "#F6EEDD",
  /** The average of `background` under the paper texture. */
  paper: "#F2EAD9",
  surface: "#FFFAEF",
  surfaceMuted: "#E7DABD",
  /** The selected part of a `surfaceMuted` track. */
  surfaceRaised: "#FFFAEF",
  border: "#DDCFB2",
  text: "#33291E",
  textMuted: "#6B5C48",
  primary: "#4A6738",
  onPrimary: "#FFFAEF",
  primaryContainer: "#DFE6C6",
  accent: "#A2452A",
  accentContainer: "#F5DCCB",
  pro: "#7A530C",
  proContainer: "#F6E3B0",
  chartComfort: "#3F6B78",
  chartOutOfRange: "#AD8A48",
  chartStool: "#96643B",
  chartPreview: "#DD9A4B",
  destructive: "#A3352B",
  /** The snackbar's action, drawn on `text`. */
  inverseAccent: "#F0CD7A",
  tape: "#E9C97F99",
  scrim: "#1E1B158C",
  shadow: "#5A42201A",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  background: "#1E1B15",
  paper: "#1E1B15",
  surface: "#2A251C",
  surfaceMuted: "#383124",
  surfaceRaised: "#574D39",
  border: "#4A4130",
  text: "#F3EAD6",
  textMuted: "#BCAE94",
  primary: "#A9C386",
  onPrimary: "#1B2412",
  primaryContainer: "#37432A",
  accent: "#EDA283",
  accentContainer: "#4A2E22",
  pro: "#F0CD7A",
  proContainer: "#473A1A",
  chartComfort: "#8FC0CE",
  chartOutOfRange: "#C9A86A",
  chartStool: "#D2A273",
  chartPreview: "#E5A95F",
  destructive: "#F29B8F",
  inverseAccent: "#7A530C",
  tape: "#C9A86A73",
  scrim: "#000000A6",
  shadow: "#00000040",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { small: 12, field: 16, card: 20, sheet: 28, round: 999 } as const;
export const TOUCH_TARGET = 44;

export const FONTS = {
  serif: "Fraunces_600SemiBold",
  regular: "NunitoSans_400Regular",
  semibold: "NunitoSans_600SemiBold",
  bold: "NunitoSans_700Bold",
  handwriting: "Caveat_600SemiBold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 46, lineHeight: 54 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 27 },
  subheading: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  annotation: { fontFamily: FONTS.handwriting, fontSize: 22, lineHeight: 24 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
