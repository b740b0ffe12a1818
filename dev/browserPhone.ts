import { systemClock } from '../src/services/systemClock';
import { startRuntime } from '../src/startRuntime';
import { freshState, type CentreState } from '../test/phone/NotificationCentre';
import { SimulatedPhone } from '../test/phone/SimulatedPhone';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { createContacts } from './standIns/contacts';
import { createDisplay } from './standIns/display';
import { createFiles } from './standIns/files';
import { createLinks } from './standIns/links';
import { createSpeaker } from './standIns/speaker';
import { storage } from './standIns/storage';
import { Surroundings } from './Surroundings';

const PHONE_KEY = 'simulated-phone';

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;

/** A simulated phone with the app open on it, and browser stand-ins for the rest of the device. */
export const createBrowserPhone = () => {
  const surroundings = new Surroundings();
  const standIns = {
    speaker: createSpeaker(surroundings),
    haptics: { vibrate: () => surroundings.note('Vibration') },
    display: createDisplay(surroundings),
    links: createLinks(surroundings),
    files: createFiles(surroundings),
    contacts: createContacts(surroundings),
    DateTimeInput: BrowserDateTimeInput,
  };
  const uses24Hours = !new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions().hour12;
  const state: CentreState =
    JSON.parse(localStorage.getItem(PHONE_KEY) ?? 'null') ?? freshState('ios');
  let isCatchingUp = true;

  const phone = new SimulatedPhone({
    state,
    storage,
    clock: {
      ...systemClock,
      uses24Hours: () => uses24Hours,
      zoneMovedTo: () => null,
    },
    boot: services =>
      surroundings.update({
        runtime: startRuntime({ ...standIns, ...services }),
        launches: surroundings.state.launches + 1,
      }),
    onRing({ alert }) {
      surroundings.note(`Notification (${alert.tone}): ${alert.body}`);
      if (alert.tone !== 'silent' && !isCatchingUp) {
        standIns.speaker.play(alert.tone);
      }
    },
    onSettingsOpened: obstacle =>
      surroundings.handOver(`Phone settings: ${obstacle}`),
    onChange: () => surroundings.update(),
  });

  // A page that was closed stands for a phone that went on ringing.
  phone.centre.fireAllDue();
  isCatchingUp = false;
  phone.open();

  let wasHiddenWhileOpen = false;
  document.addEventListener('visibilitychange', () => {
    if (document.hidden && phone.screen === 'app') {
      wasHiddenWhileOpen = true;
      phone.lock();
    } else if (!document.hidden && wasHiddenWhileOpen) {
      wasHiddenWhileOpen = false;
      phone.open();
    }
  });
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PHONE_KEY, JSON.stringify(state)),
  );

  return { phone, surroundings };
};
