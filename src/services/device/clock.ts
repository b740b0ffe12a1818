import { getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Clock } from '../Services';
import { systemClock } from '../systemClock';

export const createClock = (): Clock => {
  const launchZone = getTimeZone();
  let hasMoved = false;
  return {
    ...systemClock,
    uses24Hours: uses24HourClock,
    zoneMovedTo() {
      const zone = getTimeZone();
      hasMoved ||= zone !== launchZone;
      return hasMoved ? zone : null;
    },
  };
};
