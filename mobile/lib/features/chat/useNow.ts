import { useEffect, useState } from 'react';

/** A timer cannot run for longer. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** The present, renewed when the deadline passes. */
export function useNow(deadline: string): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const remainingMs = Date.parse(deadline) - Date.now();
    if (Date.parse(deadline) <= now.getTime() || remainingMs > LONGEST_DELAY_MS) return;
    const timer = setTimeout(() => setNow(new Date()), remainingMs + 1);
    return () => clearTimeout(timer);
  }, [deadline, now]);
  return now;
}
