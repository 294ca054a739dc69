export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  isDark: boolean;
  primary: string;
  onPrimary: string;
  background: string;
  surface: string;
  border: string;
  inputBorder: string;
  text: string;
  secondaryText: string;
  /** Each `text` reaches a contrast of 4.5 on its `tint`, on `surface` and on `background`. */
  tones: Record<Tone, { text: string; tint: string }>;
}

export const PALETTE: Record<'light' | 'dark', Palette> = {
  light: {
    isDark: false,
    primary: '#2e78b7',
    onPrimary: '#ffffff',
    background: '#f3f4f6',
    surface: '#ffffff',
    border: '#e5e7eb',
    inputBorder: '#8b94a1',
    text: '#1f2937',
    secondaryText: '#5b6472',
    tones: {
      info: { text: '#1f5f96', tint: '#e5f1fb' },
      success: { text: '#047857', tint: '#d1fae5' },
      warning: { text: '#92400e', tint: '#fef3c7' },
      danger: { text: '#b91c1c', tint: '#fee2e2' },
      neutral: { text: '#5b6472', tint: '#eceef1' },
    },
  },
  dark: {
    isDark: true,
    primary: '#6cb0ea',
    onPrimary: '#0b1a27',
    background: '#151718',
    surface: '#1f2326',
    border: '#30363b',
    inputBorder: '#6b747d',
    text: '#ecedee',
    secondaryText: '#a3abb3',
    tones: {
      info: { text: '#8cc2f0', tint: '#17324a' },
      success: { text: '#6ee7b7', tint: '#0f3a2c' },
      warning: { text: '#fcd34d', tint: '#40300c' },
      danger: { text: '#fca5a5', tint: '#4a1a1a' },
      neutral: { text: '#a3abb3', tint: '#2a2f34' },
    },
  },
};

export const CHART_FILLS = { success: '#10b981', warning: '#f59e0b', danger: '#ef4444' };
