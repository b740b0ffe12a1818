import {
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Preset } from '../types/preset';
import type { ImportedTimer } from '../types/sharing';
import type { Task } from '../types/timer';

export type TabRoutes = {
  Running: { missedId: string } | undefined;
  Timers: undefined;
  Presets: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RunDetail: { runId: string };
  TimerEditor: undefined;
  IntervalEditor: undefined;
  SoundScheme: undefined;
  TaskEditor: { task: Task };
  PresetDetail: { preset: Preset };
  ImportPreview: ImportedTimer;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

/** Closes whatever covers the tabs, and shows one of them. */
export const showTab = <Name extends keyof TabRoutes>(
  screen: Name,
  params?: TabRoutes[Name],
) => StackActions.popTo('Tabs', { screen, params });
