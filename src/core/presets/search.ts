import type { Preset } from '../../types/preset';

const ISO_BEFORE = /(?:\b(?:iso|asa|ei)|@)[\s:]*(\d+)(?![\d+])/;
const ISO_AFTER = /(?:^|\s)(\d+)\s*(?:iso|asa)\b/;
const FILLER = ['iso', 'in', 'at'];

/** Dilutions, numbers and words, so that "D-76", "d76" and "d 76" are alike. */
const partsOf = (text: string): string[] =>
  text.match(/\b1\+\d*|\d+|\p{L}+/gu) ?? [];

/** Every run of neighbouring parts, joined: "T-Max 400" gives t, tmax, tmax400, max, max400, 400. */
const termsOf = (text: string | null): string[] => {
  const parts = partsOf(text?.toLowerCase() ?? '');
  return parts.flatMap((_, from) =>
    parts
      .slice(from)
      .map((__, length) => parts.slice(from, from + length + 1).join('')),
  );
};

const indexEntry = (preset: Preset) => {
  const { film, name, developer, dilution, iso } = preset;
  const isDilutionB = developer?.includes('HC-110') && dilution === '1+31';
  const titleTerms = termsOf(film ?? name);
  const others = [
    developer,
    dilution,
    iso ? String(iso) : null,
    isDilutionB ? 'dilution B' : null,
  ];
  return {
    preset,
    titleTerms,
    terms: [...titleTerms, ...others.flatMap(termsOf)],
  };
};

const parseQuery = (query: string): { iso: number | null; words: string[] } => {
  const text = query
    .toLowerCase()
    .replace(/\b1\s*[:+]\s*/g, '1+')
    .replace(/\b1\+0\b/g, 'stock');
  const iso = ISO_BEFORE.exec(text) ?? ISO_AFTER.exec(text);
  return {
    iso: iso && Number(iso[1]),
    words: (iso ? text.replace(iso[0], ' ') : text)
      .split(/[\s,;/]+/)
      .map(word => partsOf(word).join(''))
      .filter(word => word && !FILLER.includes(word)),
  };
};

/** Searches by film, developer, dilution and ISO in any order. Matches on the film come first. */
export const createPresetSearch = (presets: readonly Preset[]) => {
  const index = presets.map(indexEntry);
  const knownTerms = new Set(index.flatMap(({ terms }) => terms));

  /** A complete figure matches only itself, so 1+1 doesn't find 1+14. */
  const matcherFor = (word: string) =>
    /\d$/.test(word) && knownTerms.has(word)
      ? (terms: string[]) => terms.includes(word)
      : (terms: string[]) => terms.some(term => term.startsWith(word));

  return (query: string): Preset[] => {
    const { iso, words } = parseQuery(query);
    const matchers = words.map(matcherFor);
    return index
      .filter(({ preset }) => iso === null || preset.iso === iso)
      .filter(({ terms }) => matchers.every(matches => matches(terms)))
      .map(({ preset, titleTerms }) => ({
        preset,
        score: matchers.filter(matches => matches(titleTerms)).length,
      }))
      .sort((a, b) => b.score - a.score)
      .map(({ preset }) => preset);
  };
};
