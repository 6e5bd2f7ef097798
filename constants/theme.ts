export const space = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const sizes = {
  line: 1,
  dot: 10,
  smallIcon: 16,
  icon: 22,
  badge: 40,
  target: 44,
  button: 50,
  header: 52,
  tabBar: 60,
  emblem: 72,
  ring: 72,
  shortField: 80,
  chart: 190,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45, band: 0.14 } as const;

export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typeScale = {
  figure: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} as const;

/** How far system text size may enlarge text that sits in a bar of fixed height. */
export const BAR_TEXT_SCALE = 1.2;
/** A figure is large already. Any larger, it would push what it means off the screen. */
export const FIGURE_TEXT_SCALE = 1.2;
/** From this system text size, a row has no room for words and a wide control side by side. */
export const STACKING_TEXT_SCALE = 1.3;

type Scheme = 'light' | 'dark';

/** `strong` is readable as text on the page, on a card and on its own `soft`. */
interface Shades {
  strong: string;
  soft: string;
}

function shades(light: [string, string], dark: [string, string]): Record<Scheme, Shades> {
  return { light: { strong: light[0], soft: light[1] }, dark: { strong: dark[0], soft: dark[1] } };
}

export const accents = {
  green: shades(['#2A7630', '#E8F5E9'], ['#6FCF74', '#1A3D20']),
  blue: shades(['#1565C0', '#E3F2FD'], ['#7DBBF8', '#1A2D4A']),
  orange: shades(['#A84B00', '#FFF3E0'], ['#FFB05C', '#3D2A10']),
  purple: shades(['#7B1FA2', '#F3E5F5'], ['#D6A2E4', '#38244D']),
  red: shades(['#C22525', '#FFEBEE'], ['#FF9089', '#451D1D']),
  teal: shades(['#00695C', '#E0F2F1'], ['#5CD0C3', '#1A3838']),
};
export type AccentName = keyof typeof accents;

const amber = shades(['#8A5A00', '#FFF4D6'], ['#F5C451', '#3D3110']);
const grey = shades(['#5C6370', '#EEF0F3'], ['#B4B4BA', '#3A3A3C']);

const surfaces = {
  light: {
    page: '#F7F8FA',
    card: '#FFFFFF',
    cardTop: '#FFFFFF',
    cardBottom: '#FBFCFD',
    border: '#E5E7EB',
    outline: '#8B919C',
    text: '#1A1A2E',
    onStrong: '#FFFFFF',
    thumb: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.4)',
    glass: 'rgba(255, 255, 255, 0.9)',
    shadow: '0 2px 8px rgba(26, 26, 46, 0.07)',
  },
  dark: {
    page: '#1C1C1E',
    card: '#2C2C2E',
    cardTop: '#303032',
    cardBottom: '#29292B',
    border: '#3A3A3C',
    outline: '#7C7C82',
    text: '#F2F2F7',
    onStrong: '#141416',
    thumb: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.6)',
    glass: 'rgba(44, 44, 46, 0.92)',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
};

/** Fills for charts and bars. They never follow the accent. */
const rangeFills = {
  light: {
    veryLow: '#8E1B1B',
    low: '#E0453F',
    inRange: '#3C9A4A',
    high: '#E5A820',
    veryHigh: '#DD6B12',
  },
  dark: {
    veryLow: '#D8453F',
    low: '#FF9089',
    inRange: '#6FCF74',
    high: '#F5C451',
    veryHigh: '#FF9440',
  },
};

type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export interface Theme {
  scheme: Scheme;
  colors: (typeof surfaces)[Scheme];
  ranges: (typeof rangeFills)[Scheme];
  tones: Record<Tone | AccentName, Shades>;
}
export type ToneName = keyof Theme['tones'];

export function buildTheme(scheme: Scheme, accent: AccentName): Theme {
  const { green, blue, orange, purple, red, teal } = accents;
  return {
    scheme,
    colors: surfaces[scheme],
    ranges: rangeFills[scheme],
    tones: {
      accent: accents[accent][scheme],
      neutral: grey[scheme],
      success: green[scheme],
      warning: amber[scheme],
      danger: red[scheme],
      info: blue[scheme],
      green: green[scheme],
      blue: blue[scheme],
      orange: orange[scheme],
      purple: purple[scheme],
      red: red[scheme],
      teal: teal[scheme],
    },
  };
}
