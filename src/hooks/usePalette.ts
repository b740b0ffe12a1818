import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '../constants/palette';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = (): Palette => useContext(PaletteContext);
