import { isScheduled } from '../../core/schedules/marks';
import { useNotificationAccess } from '../../hooks/useObstacles';
import { useStoreDispatch } from '../../hooks/useStore';
import { removeObstacle } from '../../redux/thunks/permissions';
import type { AlertObstacle } from '../../types/alert';
import type { Timer } from '../../types/timer';
import { Notice } from '../Feedback/Notice';

const HINTS: Record<AlertObstacle, { text: string; remedy: string }> = {
  permission: {
    text: "Won't fire: notifications off",
    remedy: 'Open Settings',
  },
  exactAlarms: {
    text: 'Exact alarms are off, so alerts can come minutes late.',
    remedy: 'Allow exact alarms',
  },
  channel: {
    text: "One of Stagebell's sounds is blocked, so its alerts won't show.",
    remedy: 'Unblock it',
  },
  battery: {
    text: 'Battery saving may hold alerts back while the app is closed.',
    remedy: 'Open battery settings',
  },
};

/** A phone setting that hinders alerts, with the button that fixes it. */
export const ObstacleNotice = ({
  obstacle,
  text,
}: {
  obstacle: AlertObstacle;
  text?: string;
}) => {
  const dispatch = useStoreDispatch();
  const hint = HINTS[obstacle];
  return (
    <Notice
      text={text ?? hint.text}
      action={{
        label: hint.remedy,
        onPress: () => dispatch(removeObstacle(obstacle)),
      }}
    />
  );
};

/** The flag on a schedule that is switched on while notifications are off. */
export const WontFireNotice = ({ timer }: { timer: Timer }) =>
  useNotificationAccess() !== 'granted' &&
  isScheduled(timer) && <ObstacleNotice obstacle="permission" />;
