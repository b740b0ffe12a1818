import { useDeferredValue } from 'react';

const SCREENFUL = 16;

/** The first rows at once and the rest just after, so that a long list doesn't hold up its screen. */
export const useScreenfulFirst = <T>(rows: T[]): T[] =>
  rows.slice(0, useDeferredValue(Infinity, SCREENFUL));
