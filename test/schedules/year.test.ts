import * as diff from '../../src/core/alerts/diff';
import * as cover from '../../src/core/alerts/startCover';
import * as localTime from '../../src/core/schedules/localTime';
import { PLATFORMS } from '../support/World';
import { simulateYear } from './simulation';

const FLAWLESS = { lost: 0, doubled: 0, wrongTime: 0 };
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Santiago',
];

// YEAR_SEEDS=40 tries more years.
const YEARS = Array.from(
  { length: Number(process.env.YEAR_SEEDS ?? 3) },
  (_, index) => [ZONES[index % ZONES.length], index + 1],
);

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  test.each(YEARS)(
    'a year in %s, seed %i, loses, doubles and mistimes no start',
    async (zone, seed) => {
      const { starts, heard, accounted, mostPending } = await simulateYear(
        platform,
        zone,
        seed,
      );
      expect(starts).toBeGreaterThan(200);
      expect({ heard, accounted }).toEqual({
        heard: FLAWLESS,
        accounted: FLAWLESS,
      });
      expect(mostPending).toBeLessThanOrEqual(platform === 'ios' ? 64 : 50);
    },
  );
});

describe('the simulation fails with the clock-change handling taken out', () => {
  test('on Android, when repeats are neither bridged nor moved', async () => {
    const { startCover } = cover;
    const { diffAlerts } = diff;
    jest
      .spyOn(cover, 'startCover')
      .mockImplementation((...args) =>
        startCover(...args).map(({ alerts }) => ({ alerts })),
      );
    jest.spyOn(diff, 'diffAlerts').mockImplementation((...args) => {
      const { create, ...rest } = diffAlerts(...args);
      return {
        ...rest,
        create: create.filter(
          ({ alert, replaces }) => !(alert.repeat && replaces),
        ),
      };
    });
    const { heard } = await simulateYear('android', ...YEARS[0]);
    expect(heard.wrongTime).toBeGreaterThan(0);
  });

  test('on iOS, when skipped and repeated times are left to a repeat', async () => {
    const { localInstant } = localTime;
    jest.spyOn(localTime, 'localInstant').mockImplementation((...args) => ({
      ...localInstant(...args),
      irregular: false,
    }));
    let faults = 0;
    for (const year of YEARS.slice(0, 3)) {
      const { heard } = await simulateYear('ios', ...year);
      faults += heard.lost + heard.doubled;
    }
    expect(faults).toBeGreaterThan(0);
  });
});
