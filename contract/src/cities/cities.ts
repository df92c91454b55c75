import { compact } from '../typed';
import { cityTable } from './cityTable';

/** A mainland prefecture-level city or municipality. */
export interface City {
  code: string;
  /** The everyday name: 成都. */
  name: string;
  /** The official name: 成都市. */
  fullName: string;
  /** Chengdu. */
  latinName: string;
  province: string;
  latinProvince: string;
}

interface IndexedCity {
  city: City;
  spellings: string[];
  initials: string;
}

function fold(name: string): string {
  return compact(name)
    .toLowerCase()
    .replace(/['’‘`-]/g, '')
    .replace(/ü/g, 'v');
}

/** Pinyin takes an apostrophe before a syllable that starts with a vowel: Xi'an. */
function romanise(syllables: string): string {
  const joined = syllables.replace(/ (?=[aoe])/g, "'").replaceAll(' ', '');
  return joined.charAt(0).toUpperCase() + joined.slice(1);
}

const entries = cityTable.flatMap(([province, latinProvince, rows]) =>
  rows.map(([code, name, suffix, syllables, englishName]) => {
    const latinName = englishName ?? romanise(syllables);
    const city: City = { code, name, fullName: name + suffix, latinName, province, latinProvince };
    return { city, syllables };
  }),
);

let index: IndexedCity[] | undefined;

/** Built at the first search, since the app's first screen only names cities. */
function searchIndex(): IndexedCity[] {
  return (index ??= entries.map(({ city, syllables }) => ({
    city,
    spellings: [
      city.code,
      city.name,
      city.fullName,
      syllables,
      `${syllables} shi`,
      syllables.replace('ü', 'u'),
      city.latinName,
    ].map(fold),
    initials: syllables.replace(/(\S)\S* ?/g, '$1'),
  })));
}

export const cities: readonly City[] = entries.map(({ city }) => city);

const byCode = new Map(cities.map((city) => [city.code, city]));

export function cityByCode(code: string): City | undefined {
  return byCode.get(code);
}

/** Every city that has exactly this code, Chinese name or pinyin. */
export function citiesNamed(typed: string): City[] {
  const name = fold(typed);
  return searchIndex()
    .filter(({ spellings }) => spellings.includes(name))
    .map(({ city }) => city);
}

/** For a picker: whole names first, then initials, beginnings, and last a province's cities. */
export function searchCities(typed: string): City[] {
  const query = fold(typed);
  const tests: ((entry: IndexedCity) => boolean)[] = [
    ({ spellings }) => spellings.includes(query),
    ({ initials }) => initials === query,
    ({ spellings, initials }) =>
      [...spellings, initials].some((spelling) => spelling.startsWith(query)),
    ({ city }) =>
      (city.province + city.fullName).includes(query) || fold(city.latinProvince).startsWith(query),
  ];
  return [
    ...new Set(
      tests.flatMap((test) =>
        searchIndex()
          .filter(test)
          .map(({ city }) => city),
      ),
    ),
  ];
}
