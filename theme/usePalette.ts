import { createContext, useContext } from 'react';
import { LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

/** For color props that cannot take a class name. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
