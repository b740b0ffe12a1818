import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../components/Basics/layout';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { PageHeader } from '../../components/Page/PageHeader';
import {
  createMovements,
  SightSensor,
} from '../../components/Page/SightSensor';
import { HealthNotices } from '../../components/Run/HealthNotices';
import { QuickButtons } from '../../components/Run/QuickButtons';
import { RunCard } from '../../components/Run/RunCard';
import { MissedList } from '../../components/Schedule/MissedList';
import { UpcomingList } from '../../components/Schedule/UpcomingList';
import { DueTasks } from '../../components/Task/DueTasks';
import { countText } from '../../core/wording/timers';
import { useScrollToNewest } from '../../hooks/useScrollToNewest';
import { useActiveRunCount, useStoreValue } from '../../hooks/useStore';
import type { ScreenProps, TabRoutes } from '../../navigation/routes';

type Props = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, 'Running'>,
  ScreenProps<'Tabs'>
>;

export const RunningScreen = ({ navigation, route: { params } }: Props) => {
  const runs = useStoreValue(state => state.facts.ledger.runs);
  const activeCount = useActiveRunCount();
  const missedId = params?.missedId;
  const leadsWithMissed = useStoreValue(state =>
    state.facts.ledger.missed.some(({ id }) => id === missedId),
  );

  const [movements] = useState(createMovements);
  const { list, onListLayout, onItemsLayout } = useScrollToNewest(runs.length);

  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [list, missedId]);
  useEffect(
    () =>
      navigation.addListener(
        'blur',
        () => missedId && navigation.setParams({ missedId: undefined }),
      ),
    [navigation, missedId],
  );

  return (
    <View style={layout.fill}>
      <PageHeader
        title="Stagebell"
        subtitle={
          activeCount > 0
            ? countText(activeCount, 'active timer')
            : 'Ready when you are'
        }
        action={{
          label: 'Settings',
          icon: Settings,
          iconOnly: true,
          onPress: () => navigation.navigate('Settings'),
        }}
      />
      <QuickButtons />
      <ScrollView
        ref={list}
        onLayout={onListLayout}
        onScroll={movements.announce}
        onContentSizeChange={movements.announce}
        scrollEventThrottle={16}
        contentContainerStyle={layout.page}
      >
        {leadsWithMissed && <MissedList revealedId={missedId} />}
        <HealthNotices />
        <DueTasks />
        {runs.length > 0 ? (
          <View style={layout.stack} onLayout={onItemsLayout}>
            {runs.map(run => (
              <SightSensor key={run.id} movements={movements}>
                <RunCard run={run} />
              </SightSensor>
            ))}
          </View>
        ) : (
          <EmptyState
            icon={TimerIcon}
            title="No timers running"
            hint="Start one of your own, or a ready-made one."
            actions={[
              {
                label: 'Open Library',
                look: 'primary',
                onPress: () => navigation.navigate('Timers'),
              },
              {
                label: 'Browse Presets',
                onPress: () => navigation.navigate('Presets'),
              },
            ]}
          />
        )}
        {!leadsWithMissed && <MissedList />}
        <UpcomingList />
      </ScrollView>
    </View>
  );
};
