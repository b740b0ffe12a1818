import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ThunkContext } from './context';
import { editorSlice } from './slices/editorSlice';
import { factsSlice } from './slices/factsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { shellSlice } from './slices/shellSlice';

const reducer = combineSlices(
  factsSlice,
  preferencesSlice,
  editorSlice,
  shellSlice,
);

export const createAppStore = (context: ThunkContext) =>
  configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: context },
        // Both walk every timer on every action, which delays cues in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type AppStore = ReturnType<typeof createAppStore>;
export type StoreState = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  ThunkContext,
  UnknownAction
>;
