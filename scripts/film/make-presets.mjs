// Writes src/assets/presets/film.json from film-times.csv. docs/film-presets.md names the sources.
import { readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';

const ILFORD = 'Invert 4 times in the first 10 s of every minute.';
const KODAK = 'Invert 5–7 times in 5 s, at the start and then every 30 s.';
const FOMA =
  'Agitate for the first 30 s, then for the first 10 s of every minute.';

/** The first whose pattern fits the row's source or, for a transcription, its film. */
const PUBLISHERS = [
  [/^(ilford|harman|Ilford|Kentmere)/, 'Ilford', ILFORD],
  [/^kodak-j109/, 'Kodak', 'Invert 2–5 times in 5 s, every 30 s.'],
  [/^kodak/, 'Kodak', KODAK],
  [/^(foma|Foma)/, 'Foma', FOMA],
  [/^rollei/, 'Rollei', 'Agitate for the first 60 s, then for 5 s every 30 s.'],
  [/^agfaphoto/, 'AgfaPhoto', 'Agitate for the first 60 s, then every 30 s.'],
  [/^Rollei/, 'Rollei', null],
  [/^Fujifilm/, 'Fujifilm', null],
  [/^(Adox|Kodak Tri-X 400 Rodinal)/, 'Adox', null],
].map(([pattern, publisher, agitation]) => ({ pattern, publisher, agitation }));

/** Stop, fix and wash in seconds, by the film's maker. */
const BATHS = [
  { pattern: /^(Ilford|Kentmere)/, maker: 'Ilford', seconds: [30, 300, 600] },
  { pattern: /^Kodak Tri-X/, maker: 'Kodak', seconds: [30, 240, 1200] },
  { pattern: /^Kodak/, maker: 'Kodak', seconds: [30, 300, 1200] },
  { pattern: /^Foma/, maker: 'Foma', seconds: [10, 300, 900] },
  { pattern: /^Rollei/, maker: 'Rollei', seconds: [60, 480, 600] },
  { pattern: /./, maker: null, seconds: [30, 300, 600] },
];

const toPreset = ([
  film,
  developer,
  dilution,
  iso,
  tempC,
  developSec,
  source,
]) => {
  const transcribed = source === 'drktimes';
  const origin = transcribed ? `${film} ${developer}` : source;
  const { publisher, agitation } = PUBLISHERS.find(({ pattern }) =>
    pattern.test(origin),
  );
  const { maker, seconds } = BATHS.find(({ pattern }) => pattern.test(film));
  const [stop, fix, wash] = seconds;
  const name = `${film} · ${developer.replace(/^(Ilford|Kodak|Foma) /, '')} ${dilution} · ISO ${iso}`;
  const basis = maker
    ? `are within ${maker}'s figures`
    : "are general figures, not the film maker's";
  return {
    id: name.toLowerCase().replace(/[^a-z\d]+/g, '-'),
    category: 'film',
    name,
    film,
    developer,
    dilution,
    iso: Number(iso),
    tempC: Number(tempC),
    source: { publisher, transcribed, agitation },
    note: `Stop, fix and wash times ${basis}. The fix assumes rapid fixer.`,
    intervals: [
      {
        name: 'Develop',
        durationSec: Number(developSec),
        color: '#D97706',
        waitForTap: true,
        warningLeadSec: 10,
      },
      {
        name: 'Stop bath',
        durationSec: stop,
        color: '#EF4444',
        waitForTap: true,
      },
      { name: 'Fix', durationSec: fix, color: '#8B5CF6', waitForTap: true },
      { name: 'Wash', durationSec: wash, color: '#3B82F6', waitForTap: false },
    ],
  };
};

const rows = readFileSync(new URL('film-times.csv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(line => line.split(','));

writeFileSync(
  new URL('../../src/assets/presets/film.json', import.meta.url),
  await format(JSON.stringify(rows.map(toPreset)), { parser: 'json' }),
);
console.log(`Wrote ${rows.length} film presets`);
