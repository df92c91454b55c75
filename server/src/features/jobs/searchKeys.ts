import { foldText } from '@art-jobs/contract/typed';
import {
  disciplines,
  jobTypes,
  type Discipline,
  type JobType,
} from '@art-jobs/contract/vocabulary';

/*
 * Chinese has no spaces and its words are often one or two characters, so the search index holds
 * every character and every neighbouring pair, each packed into one integer. A listing's discipline,
 * type, city and day are keys too, which lets the index apply those filters itself.
 */

const DAY_MS = 24 * 60 * 60 * 1000;

const pair = (first: number, second: number): number => (first << 16) | second;

/** Folded text holds no control characters, so pairs that start with one are free for these. */
export const facetKey = {
  discipline: (discipline: Discipline): number => pair(1, disciplines.indexOf(discipline)),
  type: (type: JobType): number => pair(2, jobTypes.indexOf(type)),
  city: (code: string): number => pair(3, Number(code.slice(0, 4))),
  day: (time: string): number => pair(4, Math.floor(Date.parse(time) / DAY_MS) & 0xffff),
};

/**
 * Gives each discipline keys of its own, so that a dancer's search never reads through the music
 * jobs. Two keys that collide only cost a recheck.
 */
export function keysWithin(discipline: Discipline, keys: number[]): number[] {
  const salt = Math.imul(disciplines.indexOf(discipline), 0x9e3779b9);
  return [...new Set(keys)].map((key) => key ^ salt);
}

export function dayKeys(from: string, until: string): number[] {
  const first = facetKey.day(from);
  return Array.from({ length: facetKey.day(until) - first + 1 }, (_, day) => first + day);
}

function units(word: string): number[] {
  return word.split('').map((unit) => unit.charCodeAt(0));
}

function pairs(word: string): number[] {
  return units(word.slice(1)).map((unit, index) => pair(word.charCodeAt(index), unit));
}

/** Keys that every text containing this word has. The text itself has the last say. */
export function keysOfWord(word: string): number[] {
  return word.length === 1 ? units(word) : pairs(word);
}

export function keysOfText(foldedText: string): number[] {
  return [...new Set(foldedText.split(/\s+/).flatMap((word) => [...units(word), ...pairs(word)]))];
}

/** A search word holds no white space, so none can match across two parts. */
export function searchTextOf(parts: string[]): string {
  return foldText(parts.join('\n'));
}
