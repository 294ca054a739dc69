import { createContext, useContext } from 'react';
import { type Palette, PALETTE } from '@/constants/palette';

export const PaletteContext = createContext(PALETTE.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
