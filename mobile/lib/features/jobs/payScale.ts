interface PayScale {
  /** From 0 to 1. Pay beyond either end sits at that end. */
  at: (pay: number) => number;
  /** The style of a bar that runs between two figures. */
  span: (from: number, to: number) => Record<'left' | 'width', `${number}%`>;
}

/** Places pay along a chart's width. */
export function payScale(start: number, end: number): PayScale {
  const at = (pay: number): number => Math.min(1, Math.max(0, (pay - start) / (end - start)));
  return {
    at,
    span: (from, to) => ({ left: `${100 * at(from)}%`, width: `${100 * (at(to) - at(from))}%` }),
  };
}
