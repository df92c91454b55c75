let last = { ms: NaN, text: '' };

/** `toISOString` is slow for a hot loop, where neighbours often share a time: the last one is kept. */
export function isoTime(ms: number): string {
  if (ms !== last.ms) last = { ms, text: new Date(ms).toISOString() };
  return last.text;
}
