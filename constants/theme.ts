export type Tone = 'primary' | 'success' | 'waiting' | 'danger' | 'neutral';

export interface Theme {
  dark: boolean;
  colors: Record<
    'page' | 'card' | 'border' | 'outline' | 'heading' | 'body' | 'secondary' | 'onFill' | 'scrim',
    string
  >;
  /** `text` keeps a contrast of 4.5 on `tint`, the card and the page. */
  tones: Record<Tone, { fill: string; text: string; tint: string }>;
  shadow: string;
}

export const light: Theme = {
  dark: false,
  colors: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E2E8F0',
    outline: '#8795A9',
    heading: '#0F172A',
    body: '#1E293B',
    secondary: '#5B6B82',
    onFill: '#FFFFFF',
    scrim: 'rgba(15, 23, 42, 0.6)',
  },
  tones: {
    primary: { fill: '#3A78B5', text: '#295E94', tint: '#EAF0FE' },
    success: { fill: '#10B981', text: '#047857', tint: '#E8FAF0' },
    waiting: { fill: '#F59E0B', text: '#A84C08', tint: '#FFF6DC' },
    danger: { fill: '#DC2626', text: '#B91C1C', tint: '#FEF2F2' },
    neutral: { fill: '#CBD5E1', text: '#5B6B82', tint: '#F1F5F9' },
  },
  shadow: '0 2px 8px rgba(15, 23, 42, 0.05)',
};

export const dark: Theme = {
  dark: true,
  colors: {
    page: '#0B1220',
    card: '#151F32',
    border: '#27344B',
    outline: '#64748B',
    heading: '#F8FAFC',
    body: '#E2E8F0',
    secondary: '#A3B1C6',
    onFill: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: { fill: '#3A78B5', text: '#9CC7F2', tint: '#1B3150' },
    success: { fill: '#10B981', text: '#6EE7B7', tint: '#11362F' },
    waiting: { fill: '#F59E0B', text: '#FCD34D', tint: '#3A2E14' },
    danger: { fill: '#DC2626', text: '#FCA5A5', tint: '#401E26' },
    neutral: { fill: '#475569', text: '#A3B1C6', tint: '#202C42' },
  },
  shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
};

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { s: 8, m: 12, l: 16, xl: 24, round: 999 } as const;

export const size = {
  touch: 44,
  button: 48,
  header: 68,
  thumbnail: 84,
  /** The widest that a form's card, a page's content and a list pane grow. */
  form: 460,
  content: 760,
  listPane: 340,
  /** The window width from which two panes fit. */
  twoPanes: 740,
} as const;

export const fonts = { regular: 'IBMPlexSansThai-Regular', bold: 'IBMPlexSansThai-SemiBold' } as const;

export const fontSizes = { caption: 12, small: 14, body: 16, heading: 18, title: 22, figure: 32 } as const;

/** Anything tighter clips stacked Thai marks. */
export const lineHeightOf = (fontSize: number): number => Math.ceil(fontSize * 1.62);
