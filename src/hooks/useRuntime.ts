import { createContext, useContext } from 'react';
import type { Runtime } from '../startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs <App> above it');
  }
  return runtime;
};
