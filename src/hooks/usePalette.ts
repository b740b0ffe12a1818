import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../constants/palette';

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
