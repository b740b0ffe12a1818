import { readFileSync } from 'node:fs';
import { PRESETS, timerFromPreset } from '../../src/core/presets/catalogue';
import { createPresetSearch } from '../../src/core/presets/search';
import { timerSchema } from '../../src/core/timers/schema';
import { fieldErrors } from '../../src/core/validation';

const inCategory = wanted =>
  PRESETS.filter(({ category }) => category === wanted);
const films = inCategory('film');
const search = createPresetSearch(films);
const names = query => search(query).map(({ name }) => name);

test('every preset has its own id and copies to a valid timer', () => {
  expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(PRESETS.length);
  for (const preset of PRESETS) {
    const timer = timerFromPreset(preset, 'gong');
    expect([timer.sourcePresetId, fieldErrors(timerSchema, timer)]).toEqual([
      preset.id,
      {},
    ]);
  }
});

test.each(['sport', 'cooking', 'reminder'])(
  'there are at least eight %s presets',
  category => {
    expect(inCategory(category).length).toBeGreaterThanOrEqual(8);
  },
);

test('the film presets are the 190 rows of the table, to the second', () => {
  const rows = readFileSync('scripts/film/film-times.csv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  expect(rows).toHaveLength(190);
  expect(
    films.map(({ film, developer, dilution, iso, tempC, intervals }) =>
      [film, developer, dilution, iso, tempC, intervals[0].durationSec].join(),
    ),
  ).toEqual(rows.map(row => row.split(',').slice(0, 6).join()));
});

test('developing has a 10 s warning, and each bath waits for a tap', () => {
  for (const preset of films) {
    const { intervals } = timerFromPreset(preset, 'bell');
    expect(intervals[0]).toMatchObject({
      name: 'Develop',
      sound: { warningTone: 'pulse', warningLeadSec: 10 },
    });
    expect(intervals.map(({ waitForTap }) => waitForTap)).toEqual([
      true,
      true,
      true,
      false,
    ]);
  }
});

test.each([
  [/^(Ilford|Kentmere)/, '30,300,600', false],
  [/^Kodak T-Max/, '30,300,1200', false],
  [/^Kodak Tri-X/, '30,240,1200', false],
  [/^Foma/, '10,300,900', false],
  [/^Rollei/, '60,480,600', false],
  [/^(Adox|Agfa|Fuji)/, '30,300,600', true],
])('%s films stop, fix and wash for %s s', (maker, seconds, isGeneral) => {
  const found = films
    .filter(({ film }) => maker.test(film))
    .map(
      ({ intervals, note }) =>
        `${intervals.slice(1).map(bath => bath.durationSec)} ${note.includes('general figures')}`,
    );
  expect([...new Set(found)]).toEqual([`${seconds} ${isGeneral}`]);
});

test.each([
  ['trix ddx', 'Ilford', /4 times/],
  ['fp4 xtol', 'Kodak', /2–5 times/],
  ['trix rodinal', 'Adox', /^null$/],
  ['rpx 25 d76', 'Rollei', /^null$/],
  ['retro 400s d76', 'Rollei', /60 s/],
])(
  '%s takes the agitation of its publisher, %s, where that is known',
  (query, publisher, agitation) => {
    const [{ source }] = search(query);
    expect([source.publisher, String(source.agitation)]).toEqual([
      publisher,
      expect.stringMatching(agitation),
    ]);
  },
);

describe('search', () => {
  test.each(['hp5 d76 1:1', '1+1 D-76 HP5+', 'HP 5 in d 76, 1 + 1'])(
    '%j finds one preset',
    query => {
      expect(names(query)).toEqual(['Ilford HP5 Plus · D-76 1+1 · ISO 400']);
    },
  );

  test.each(['trix', 'Tri-X', 'tri x'])(
    '%j finds all of Tri-X and nothing else',
    query => {
      expect(search(query)).toEqual(
        films.filter(({ film }) => film === 'Kodak Tri-X 400'),
      );
    },
  );

  test('"tmax 400" lists that film before other films in T-Max developer', () => {
    const tmax = films.filter(({ film }) => film === 'Kodak T-Max 400');
    expect(search('tmax 400').slice(0, tmax.length)).toEqual(tmax);
  });

  test.each(['ISO 400', 'iso400', '400 iso', '@400'])(
    '%j lists only films exposed at 400',
    query => {
      expect(search(query)).toEqual(films.filter(({ iso }) => iso === 400));
    },
  );

  test("a film's number and the speed it was exposed at are told apart", () => {
    expect(names('delta 400 iso 1600')).toEqual([
      'Ilford Delta 400 · Ilfotec DD-X 1+4 · ISO 1600',
    ]);
  });

  test('a whole dilution matches only itself, and half of one matches its beginnings', () => {
    const dilutions = query => [
      ...new Set(search(query).map(({ dilution }) => dilution)),
    ];
    expect([dilutions('1+1'), dilutions('1+2'), dilutions('hc110 b')]).toEqual([
      ['1+1'],
      ['1+25'],
      ['1+31'],
    ]);
  });
});
