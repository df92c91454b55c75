import { expect, test } from 'vitest';
import { cities, citiesNamed, searchCities } from './cities';

const namesFor = (typed) => searchCities(typed).map(({ name }) => name);

test('holds the 333 prefecture-level divisions and the 4 municipalities', () => {
  expect(cities).toHaveLength(337);
});

test('finds every city by its own Chinese name alone', () => {
  expect(cities.filter((city) => citiesNamed(city.name).length !== 1)).toEqual([]);
});

test('searches Chinese, pinyin, initials and provinces', () => {
  expect(namesFor('Suzhou')).toEqual(['苏州', '宿州']);
  expect(namesFor('cd')).toContain('成都');
  expect(namesFor('成')).toContain('成都');
  expect(namesFor('xian')[0]).toBe('西安');
  expect(namesFor('四川')).toContain('绵阳');
});
