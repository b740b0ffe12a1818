import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { usePalette } from '../../hooks/usePalette';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreValue } from '../../hooks/useStore';
import { useStyles } from './StorageGate.styles';

/** Holds the screens back until storage is read, so a failed read never looks like an empty app. */
export const StorageGate = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  const { onFill } = usePalette();
  const { retry } = useRuntime();
  const storage = useStoreValue(state => state.shell.storage);
  if (storage === 'ready') {
    return children;
  }
  return (
    <View style={styles.screen}>
      {storage === 'loading' ? (
        <ActivityIndicator
          aria-label="Loading your timers"
          size="large"
          color={onFill}
        />
      ) : (
        <EmptyState
          icon={DatabaseZap}
          title="Couldn't read your timers"
          hint="Nothing was changed, and alerts that were set will still come."
          actions={[{ label: 'Try again', look: 'primary', onPress: retry }]}
        />
      )}
    </View>
  );
};
