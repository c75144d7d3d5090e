import { createContext, use } from 'react';
import { palettes, type Palette } from './palette';

export type Scheme = keyof typeof palettes;
export type Colour = keyof Palette;

export const fonts = {
  text: 'Nunito_600SemiBold',
  control: 'Nunito_700Bold',
  title: 'Nunito_800ExtraBold',
} as const;

/** In dp. */
export const sizes = { margin: 20, gap: 16, radius: 24, target: 48, column: 560 };

/** Centres content and keeps it readable on a tablet. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

/** Grounds, each with the ink that keeps its contrast. */
export const tones = {
  plain: { ground: 'surface', ink: 'ink' },
  action: { ground: 'actionSoft', ink: 'ink' },
  good: { ground: 'mint', ink: 'onMint' },
  attention: { ground: 'apricot', ink: 'onApricot' },
} as const satisfies Record<string, { ground: Colour; ink: Colour }>;

export type Tone = keyof typeof tones;

export const SchemeContext = createContext<Scheme>('day');

export const useScheme = () => use(SchemeContext);
export const usePalette = () => palettes[useScheme()];
