import { memo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../../App';
import type { BrowserPhone } from '../browserPhone';
import './panel.css';
import { Panel } from './Panel';
import { ContactPicker, LockScreen } from './SystemScreens';

const WIDTH_FOR_PANEL = 720;

const SteadyApp = memo(App);

/** The app on its phone, with the panel beside it if the window is wide enough. */
export const Workbench = ({ phone, surroundings }: BrowserPhone) => {
  const { runtime, launches, handover, onContactPicked } = useSyncExternalStore(
    surroundings.subscribe,
    surroundings.read,
  );
  const { width } = useWindowDimensions();
  return (
    <>
      <main hidden={phone.screen !== 'app'}>
        {runtime && phone.screen !== 'home' && (
          <SteadyApp key={launches} runtime={runtime} />
        )}
      </main>
      {phone.screen !== 'app' && <LockScreen phone={phone} />}
      {onContactPicked && <ContactPicker onPicked={onContactPicked} />}
      {handover && (
        <p key={handover.id} role="status" className="handover">
          {handover.text}
        </p>
      )}
      {width >= WIDTH_FOR_PANEL && (
        <Panel phone={phone} surroundings={surroundings} />
      )}
    </>
  );
};
