import { createContext, useContext } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  paper: '#FFFFFF',
  wash: '#F7F2F3',
  line: '#E4DADD',
  outline: '#8C7E83',
  ink: '#21161A',
  muted: '#66585D',
  brand: '#A3123F',
  onBrand: '#FFFFFF',
  brandWash: '#FBE9EE',
  note: '#8E0F37',
  onNote: '#FFFFFF',
  paid: '#0B6B3F',
  paidWash: '#E3F4EA',
  waiting: '#7A5200',
  waitingWash: '#FFF3D6',
  failed: '#A83400',
  failedWash: '#FFECE2',
  chartGross: '#E3A3B6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  paper: '#171214',
  wash: '#251E21',
  line: '#3B3135',
  outline: '#8C7E83',
  ink: '#F6EFF1',
  muted: '#B9ABB0',
  brand: '#FF9DB6',
  onBrand: '#3D0416',
  brandWash: '#3F1623',
  note: '#5E0C26',
  onNote: '#FFFFFF',
  paid: '#74D9A3',
  paidWash: '#12301F',
  waiting: '#F2C661',
  waitingWash: '#352A0E',
  failed: '#FFAB85',
  failedWash: '#3D1C0D',
  chartGross: '#8A4560',
};

export type Tone = 'paid' | 'waiting' | 'failed' | 'neutral';

export const toneColors: Record<Tone, { text: ColorName; ground: ColorName }> = {
  paid: { text: 'paid', ground: 'paidWash' },
  waiting: { text: 'waiting', ground: 'waitingWash' },
  failed: { text: 'failed', ground: 'failedWash' },
  neutral: { text: 'muted', ground: 'wash' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 };
export const radius = { box: 6, full: 999 };
export const TOUCH_TARGET = 48;

// The file holds the weight. Adding a fontWeight would make Android look for a bold file and fall back.
const SERIF = 'IBMPlexSerif-SemiBold';

export const typeScale = {
  hero: { fontFamily: SERIF, fontSize: 44, lineHeight: 52 },
  amount: { fontFamily: SERIF, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: SERIF, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: SERIF, fontSize: 17, lineHeight: 24 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const MAX_TEXT_SCALE = 2;

/** How far each kind of text follows the phone's text size. What is large already grows less. */
export const maxScales: Record<TextVariant, number> = {
  hero: 1.25,
  amount: 1.35,
  title: 1.5,
  figure: MAX_TEXT_SCALE,
  heading: MAX_TEXT_SCALE,
  label: MAX_TEXT_SCALE,
  body: MAX_TEXT_SCALE,
  caption: MAX_TEXT_SCALE,
};

/** True inside a `Printable`, which is dark on white whatever the phone's theme. */
export const PrintContext = createContext(false);

export function useIsDark(): boolean {
  const isPrinted = useContext(PrintContext);
  return useColorScheme() === 'dark' && !isPrinted;
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
