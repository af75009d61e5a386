const brandColors = {
  primary: "#CF3E0B",
  gradient: ["#D6420C", "#A82C07"],
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "#FFFFFF59",
  gradientHighlight: "#FFFFFF14",
  gradientShade: "#00000026",
  onBanner: "#FFFFFF",
  cardShadow: "#1018280D",
  primaryShadow: "#CF3E0B59",
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...brandColors,
    background: "#F4F6F9",
    surface: "#FFFFFF",
    surfaceVariant: "#EEF1F5",
    border: "#E3E7EE",
    text: "#151A23",
    muted: "#5B6474",
    banner: "#252B37",
    switchTrack: "#8A93A3",
  },
  tones: {
    primary: { text: "#BB3708", tint: "#FFEFE8" },
    accent: { text: "#1552E0", tint: "#EAF0FF" },
    success: { text: "#067647", tint: "#E4F7ED" },
    warning: { text: "#96560A", tint: "#FEF3D9" },
    danger: { text: "#C0261C", tint: "#FDECEA" },
    violet: { text: "#6530C9", tint: "#F2ECFF" },
    neutral: { text: "#5B6474", tint: "#EEF1F5" },
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...brandColors,
    background: "#0F1218",
    surface: "#1A1F29",
    surfaceVariant: "#252B37",
    border: "#2C3341",
    text: "#F2F4F8",
    muted: "#A0A9B9",
    banner: "#3A4354",
    switchTrack: "#667085",
  },
  tones: {
    primary: { text: "#FF9468", tint: "#3A2016" },
    accent: { text: "#86ABFF", tint: "#1B2949" },
    success: { text: "#5BD69B", tint: "#12301F" },
    warning: { text: "#F5BE5E", tint: "#372A10" },
    danger: { text: "#FF8C84", tint: "#3D1A18" },
    violet: { text: "#BEA0FF", tint: "#2A2047" },
    neutral: { text: "#A0A9B9", tint: "#252B37" },
  },
};
