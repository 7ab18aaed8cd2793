import { useColorScheme } from 'react-native';

const lightColours = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEAE4',
  border: '#DEDBD2',
  text: '#1A211E',
  textMuted: '#59625D',
  primary: '#17604A',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DFEEE6',
  warning: '#7F4E00',
  warningMuted: '#FCEFD4',
  danger: '#B3261E',
  dangerMuted: '#FBE7E4',
  water: '#1F6BA5',
  electricity: '#A86400',
  sun: '#F0B455',
  scrim: '#00000066',
  switchThumb: '#FFFFFF',
  selectedSegment: '#FFFFFF',
};

const darkColours: typeof lightColours = {
  background: '#101513',
  surface: '#1B221F',
  surfaceMuted: '#262F2B',
  border: '#333D38',
  text: '#EDF1EE',
  textMuted: '#A5B0AA',
  primary: '#7AD4AF',
  onPrimary: '#06281C',
  primaryMuted: '#193A2E',
  warning: '#F3C26B',
  warningMuted: '#3B2E12',
  danger: '#FF9D94',
  dangerMuted: '#44201D',
  water: '#7DBCEE',
  electricity: '#F0B455',
  sun: '#F0B455',
  scrim: '#000000AA',
  switchThumb: '#EDF1EE',
  selectedSegment: '#3D4943',
};

export type ColourName = keyof typeof lightColours;

export function useColours(): Record<ColourName, string> {
  return useColorScheme() === 'dark' ? darkColours : lightColours;
}

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 12, card: 16, pill: 999 };
export const MIN_TARGET_SIZE = 48;

export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  code: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  captionLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} as const;
