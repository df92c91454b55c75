// Rewrites src/cities/cityTable.ts. Run with `npx tsx contract/scripts/writeCityTable.ts`.
import { writeFileSync } from 'node:fs';
import { areaList } from '@vant/area-data';
import { pinyin } from 'pinyin-pro';

const misreadings: Record<string, string> = { 昌都: 'chang du', 喀什: 'ka shi', 那曲: 'na qu' };
const englishNames: Record<string, string> = {
  哈尔滨: 'Harbin',
  呼和浩特: 'Hohhot',
  乌鲁木齐: 'Urumqi',
  拉萨: 'Lhasa',
  鄂尔多斯: 'Ordos',
  齐齐哈尔: 'Qiqihar',
  喀什: 'Kashgar',
  陕西: 'Shaanxi',
  内蒙古: 'Inner Mongolia',
};
const peoples =
  /(朝鲜|土家|苗|藏|羌|彝|布依|侗|哈尼|壮|傣|白|景颇|傈僳|回|蒙古|柯尔克孜|哈萨克|维吾尔)族?/
    .source;
const suffix = new RegExp(`^(内蒙古|..+?)(省|市|盟|地区|(?:${peoples})*自治[州区])$`);

/** Null for placeholder rows such as 省直辖县. */
function splitName(fullName: string): [name: string, suffix: string] | null {
  const [, name, ending] = suffix.exec(fullName) ?? [];
  return name && ending ? [name, ending] : null;
}

function syllablesOf(name: string): string {
  return misreadings[name] ?? pinyin(name, { toneType: 'none' });
}

const provinces = Object.entries(areaList.province_list)
  .filter(([code]) => code < '700000')
  .map(([provinceCode, fullName]) => {
    const province = splitName(fullName)?.[0] ?? fullName;
    const latin = syllablesOf(province)
      .replaceAll(' ', '')
      .replace(/^./, (letter) => letter.toUpperCase());
    const rows = Object.entries(areaList.city_list).flatMap(([code, cityName]) => {
      const parts = code.startsWith(provinceCode.slice(0, 2)) ? splitName(cityName) : null;
      if (!parts) return [];
      const englishName = englishNames[parts[0]];
      return [[code, ...parts, syllablesOf(parts[0]), ...(englishName ? [englishName] : [])]];
    });
    return JSON.stringify([province, englishNames[province] ?? latin, rows]);
  });

writeFileSync(
  new URL('../src/cities/cityTable.ts', import.meta.url),
  `// Written by scripts/writeCityTable.ts from @vant/area-data and pinyin-pro (both MIT).
type CityRow = [code: string, name: string, suffix: string, pinyin: string, englishName?: string];

export const cityTable: [province: string, latinProvince: string, cities: CityRow[]][] = [
  ${provinces.join(',\n  ')},
];
`,
);
