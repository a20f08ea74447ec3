import type { Status } from '@/models/order';

export const size = {
  gutter: 16,
  radius: 14,
  sheetRadius: 24,
  border: 1.5,
  target: 44,
  input: 46,
  button: 50,
  addButton: 60,
  /** The width of the centred column on a tablet or desktop. */
  column: 640,
} as const;

/** Milliseconds. */
export const motion = { slide: 200, fade: 120 } as const;

/** Font size and weight. */
export const textStyles = {
  brand: [22, 700],
  headline: [20, 700],
  title: [17, 700],
  strong: [16, 600],
  input: [16, 400],
  action: [15, 600],
  entry: [15, 500],
  body: [15, 400],
  label: [14, 500],
  detail: [14, 400],
  chip: [12.5, 600],
  caption: [12.5, 400],
  tab: [12, 600],
} as const;

const inBothSchemes = {
  header: '#0D1B2A',
  headerControl: '#22344A',
  headerText: '#FFFFFF',
  headerSubtle: '#A9BACB',
  action: '#F5A623',
  onAction: '#0D1B2A',
  toast: '#1E3A5F',
  toastAction: '#FFC866',
  danger: '#C62F2F',
  onStrong: '#FFFFFF',
  scrim: '#02070D',
  shadow: 'rgba(2, 7, 13, 0.3)',
};

const lightColors = {
  ...inBothSchemes,
  background: '#EEF3FA',
  surface: '#FFFFFF',
  text: '#0D1B2A',
  subtle: '#536679',
  border: '#C8D8E8',
  fieldBorder: '#7F93A8',
  quiet: '#DDE8F5',
  focus: '#B86E00',
  error: '#C62F2F',
  headerEdge: '#0D1B2A',
  toastEdge: '#1E3A5F',
};

const darkColors: typeof lightColors = {
  ...inBothSchemes,
  background: '#09131F',
  surface: '#16283C',
  text: '#EAF1F8',
  subtle: '#9DB0C3',
  border: '#284160',
  fieldBorder: '#62799A',
  quiet: '#1E3651',
  focus: '#F5A623',
  error: '#FF9D94',
  headerEdge: '#284160',
  toastEdge: '#62799A',
};

export type ColorRole = keyof typeof lightColors;

/** Three colours that belong together: an outline or bar, a fill, and what is drawn on the fill. */
interface Tint {
  edge: string;
  fill: string;
  ink: string;
}
export type TintName = Status | 'action' | 'quiet';

const actionTint: Tint = {
  edge: inBothSchemes.action,
  fill: inBothSchemes.action,
  ink: inBothSchemes.onAction,
};

const lightTints: Record<TintName, Tint> = {
  pending: { edge: '#F5A623', fill: '#FFF3DC', ink: '#8A5200' },
  in_process: { edge: '#4DADD9', fill: '#E4F4FB', ink: '#146187' },
  completed: { edge: '#22A36B', fill: '#DDF3E6', ink: '#14663D' },
  problem: { edge: '#E53E3E', fill: '#FFE6E6', ink: '#B02A1F' },
  quiet: { edge: lightColors.border, fill: lightColors.quiet, ink: lightColors.subtle },
  action: actionTint,
};

const darkTints: Record<TintName, Tint> = {
  pending: { ...lightTints.pending, fill: '#3A2E14', ink: '#FFC866' },
  in_process: { ...lightTints.in_process, fill: '#12364B', ink: '#86D0F2' },
  completed: { ...lightTints.completed, fill: '#123A2C', ink: '#74DDA9' },
  problem: { ...lightTints.problem, fill: '#451F24', ink: '#FF9D94' },
  quiet: { edge: darkColors.border, fill: darkColors.quiet, ink: darkColors.subtle },
  action: actionTint,
};

export const schemes = {
  light: { colors: lightColors, tints: lightTints },
  dark: { colors: darkColors, tints: darkTints },
};

export type Theme = (typeof schemes)['light'] & {
  scheme: keyof typeof schemes;
  direction: 'ltr' | 'rtl';
};

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type a theme
  interface DefaultTheme extends Theme {}
}
