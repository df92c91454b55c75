import { disciplines } from '@art-jobs/contract/vocabulary';
import { containing } from '../../../platform/database/like';
import { dayKeys, facetKey, keysOfWord, keysWithin } from '../searchKeys';
import type { Age, Band } from './bands';
import type { Terms } from './statement';
import { freshSince, type Walk } from './walk';

export const HAS_WORDS = 'search_text like all(given.patterns)';

/** Each discipline has keys of its own, so a band of several takes a set for each. */
const keySets = (inDiscipline: boolean): number[] => (inDiscipline ? [0] : [...disciplines.keys()]);

/** What the text index can tell: true of every listing of the band and age that has the words. */
export function hasKeysSql(inDiscipline: boolean, age: Age): string {
  const choices = keySets(inDiscipline).map(
    (set) =>
      `search_keys @> given.keys_${set} ${age === 'fresh' ? `and search_keys && given.days_${set}` : ''}`,
  );
  return `(${choices.join(' or ')})`;
}

export function searchTerms(walk: Walk, band: Band): Terms {
  const keys = walk.words.flatMap(keysOfWord);
  if (band.city.is) keys.push(facetKey.city(band.city.is));
  if (walk.filters.type) keys.push(facetKey.type(walk.filters.type));
  const days = dayKeys(new Date(freshSince(walk)).toISOString(), walk.now.toISOString());
  const { is, isNot } = band.discipline;
  const members = is ? [is] : disciplines.filter((discipline) => discipline !== isNot);

  const terms: Terms = { patterns: ['text[]', walk.words.map(containing)] };
  for (const set of keySets(is !== undefined)) {
    const discipline = members[set];
    terms[`keys_${set}`] = ['int[]', discipline && keysWithin(discipline, keys)];
    terms[`days_${set}`] = ['int[]', discipline && keysWithin(discipline, days)];
  }
  return terms;
}
