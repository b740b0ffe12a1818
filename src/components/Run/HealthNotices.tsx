import { memo } from 'react';
import { countText } from '../../core/wording/timers';
import { useObstacles } from '../../hooks/useObstacles';
import { useRuntime } from '../../hooks/useRuntime';
import {
  useActiveRunCount,
  useStoreDispatch,
  useStoreValue,
} from '../../hooks/useStore';
import { changePreferences } from '../../redux/thunks/preferences';
import { Notice } from '../Feedback/Notice';
import { ObstacleNotice } from '../Schedule/ObstacleNotices';

/** Tells the user when something stands between them and their timers or alerts. */
export const HealthNotices = memo(() => {
  const dispatch = useStoreDispatch();
  const retry = { label: 'Try again', onPress: useRuntime().retry };
  const obstacles = useObstacles();
  const hasRuns = useActiveRunCount() > 0;
  const saveFailed = useStoreValue(state => state.facts.saveFailed);
  const armFailed = useStoreValue(state => state.facts.armFailed);
  const setAside = useStoreValue(state => state.shell.setAsideCount);
  const unreported =
    setAside - useStoreValue(state => state.preferences.values.setAsideSeen);

  return (
    <>
      {unreported > 0 && (
        <Notice
          text={`${countText(unreported, 'saved item')} couldn't be read. Nothing was deleted, and the rest has loaded.`}
          action={{
            label: 'OK',
            onPress: () =>
              dispatch(changePreferences({ setAsideSeen: setAside })),
          }}
        />
      )}
      {saveFailed && (
        <Notice
          text="Couldn't save your runs. They carry on, but would be lost if the app closed."
          action={retry}
        />
      )}
      {armFailed && (
        <Notice text="Some background alerts couldn't be set." action={retry} />
      )}
      {hasRuns && obstacles.includes('permission') && (
        <ObstacleNotice
          obstacle="permission"
          text="Notifications are off, so alerts won't sound in the background."
        />
      )}
      {/* Battery saving is Android's default, so its hint stays with the schedule and Settings. */}
      {obstacles
        .filter(
          obstacle => obstacle === 'exactAlarms' || obstacle === 'channel',
        )
        .map(obstacle => (
          <ObstacleNotice key={obstacle} obstacle={obstacle} />
        ))}
    </>
  );
});
