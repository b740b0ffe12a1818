import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Download from 'lucide-react-native/icons/download';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Basics/Button';
import { layout } from '../../components/Basics/layout';
import { Dialog } from '../../components/Feedback/Dialog';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ErrorText } from '../../components/Feedback/ErrorText';
import { TimerRow } from '../../components/Library/TimerRow';
import { CardList } from '../../components/Page/CardList';
import { PageHeader } from '../../components/Page/PageHeader';
import { SearchField } from '../../components/Page/SearchField';
import { blankTimer } from '../../core/timers/create';
import { newestFirst, searchTimers } from '../../core/timers/library';
import { countText } from '../../core/wording/timers';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useStoreValue } from '../../hooks/useStore';
import type { TabRoutes } from '../../navigation/routes';
import { useStyles } from './LibraryScreen.styles';

export const LibraryScreen = ({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Timers'>) => {
  const styles = useStyles();
  const timers = useStoreValue(state => state.facts.timers);
  const sorted = useMemo(() => newestFirst(timers), [timers]);
  const { actions, importFile, dialog, writeError } = useLibraryActions();

  const [query, setQuery] = useState('');
  const found = useMemo(() => searchTimers(sorted, query), [sorted, query]);
  // An old search must not hide the timer that was just added.
  const newestId = sorted.at(0)?.id;
  useEffect(() => setQuery(''), [newestId]);

  return (
    <View style={layout.fill}>
      <PageHeader
        title="Library"
        subtitle={countText(timers.length, 'timer')}
        action={{ label: 'Import', icon: Download, onPress: importFile }}
      />
      <SearchField label="Search timers" value={query} onChange={setQuery} />
      {!!writeError && (
        <View style={styles.error}>
          <ErrorText message={writeError} />
        </View>
      )}
      <CardList
        items={found}
        renderCard={timer => <TimerRow timer={timer} actions={actions} />}
        empty={
          timers.length > 0 ? (
            <EmptyState
              icon={SearchX}
              title="No timer matches"
              hint="Try fewer or other words."
            />
          ) : (
            <EmptyState
              icon={LayoutList}
              title="Create your first timer or copy a preset"
              hint="Tap + to build one from intervals."
              actions={[
                {
                  label: 'Browse Presets',
                  onPress: () => navigation.navigate('Presets'),
                },
              ]}
            />
          )
        }
      />
      <Button
        label="New timer"
        icon={Plus}
        iconOnly
        look="primary"
        style={styles.floating}
        onPress={() => actions.edit(blankTimer())}
      />
      <Dialog content={dialog} />
    </View>
  );
};
