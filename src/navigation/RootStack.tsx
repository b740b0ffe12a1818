import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { usePalette } from '../hooks/usePalette';
import { useStoreDispatch, useStoreValue } from '../hooks/useStore';
import { revealSet } from '../redux/slices/shellSlice';
import { IntervalEditorScreen } from '../screens/Editor/IntervalEditorScreen';
import { SoundSchemeScreen } from '../screens/Editor/SoundSchemeScreen';
import { TaskEditorScreen } from '../screens/Editor/TaskEditorScreen';
import { TimerEditorScreen } from '../screens/Editor/TimerEditorScreen';
import { ImportPreviewScreen } from '../screens/Library/ImportPreviewScreen';
import { PresetDetailScreen } from '../screens/Presets/PresetDetailScreen';
import { RunDetailScreen } from '../screens/Running/RunDetailScreen';
import { PreferencesScreen } from '../screens/Settings/PreferencesScreen';
import { showTab, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootStack = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const { page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );

  const revealId = useStoreValue(state => state.shell.revealId);
  const isRun = useStoreValue(state =>
    state.facts.ledger.runs.some(({ id }) => id === revealId),
  );
  useEffect(() => {
    if (!isReady || revealId === null) {
      return;
    }
    if (isRun) {
      navigation.navigate('RunDetail', { runId: revealId });
    } else {
      navigation.dispatch(showTab('Running', { missedId: revealId }));
    }
    dispatch(revealSet(null));
  }, [isReady, revealId, isRun, navigation, dispatch]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="TimerEditor" component={TimerEditorScreen} />
        <Stack.Screen name="IntervalEditor" component={IntervalEditorScreen} />
        <Stack.Screen name="SoundScheme" component={SoundSchemeScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="PresetDetail" component={PresetDetailScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="Settings" component={PreferencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
