import { StyleSheet } from 'react-native';
import type { Palette } from '../constants/palette';
import { usePalette } from './usePalette';

/** Makes a hook that gives the stylesheet for light or dark mode, each built once. */
export const themedSheet = <T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): (() => T) => {
  const sheets = new Map<Palette, T>();
  return function useSheet() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
};
