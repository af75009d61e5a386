export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { tag: 8, input: 12, card: 16, gradientCard: 20, sheet: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: "800", letterSpacing: -0.8 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "800", letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 21 },
  input: { fontSize: 16 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "800",
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
};
