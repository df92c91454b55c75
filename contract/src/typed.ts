/** Drops control characters but newlines and tabs, and half surrogates, which PostgreSQL refuses. */
export function cleanText(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '');
}

/** Plain-width text without spaces or the invisible marks that pasting brings. For codes and figures. */
export function compact(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cc}\p{Cf}\p{Cs}]/gu, '');
}

/** The form in which search compares text: one letter case, one width. */
export function foldText(text: string): string {
  return cleanText(text)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();
}

export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

export function codePointLength(text: string): number {
  return [...text].length;
}

const salaryUnits: Record<string, number> = { k: 1000, 千: 1000, w: 10_000, 万: 10_000 };

/** Reads `8,000`, `¥8000`, `8000元/月`, `8k`, `0.8万` or `1万2`. Null when there is no single figure. */
export function parseSalary(text: string): number | null {
  const figure = compact(text)
    .toLowerCase()
    .replace(/^(¥|rmb|cny)|(元|块|rmb|cny)?(\/月|每月)?$/g, '')
    .replace(/。/g, '.')
    .replace(/,(?=\d{3}(\D|$))/g, '')
    .replace(/^(\d+)([kw千万])([1-9])$|^(\d+)([w万])([1-9])[k千]$/, '$1$4.$3$6$2$5');
  const [, digits, unit = ''] = /^(\d+(?:\.\d+)?)([kw千万])?$/.exec(figure) ?? [];
  if (digits === undefined) return null;
  // Rounding removes binary noise: 1.1 × 10,000 is 11,000.000000000002.
  return Number((Number(digits) * (salaryUnits[unit] ?? 1)).toFixed(6));
}
