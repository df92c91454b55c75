/** GB 32100-2015 leaves out I, O, S, V and Z. */
const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** Some issued codes fail this check, so a failure is flagged and never refused. */
export function hasValidCheckDigit(creditCode: string): boolean {
  const values = [...creditCode].map((character) => ALPHABET.indexOf(character));
  if (values.length !== 18 || values.includes(-1)) return false;
  // The weights are the powers of 3 modulo 31, and 1 for the check digit itself.
  const sum = values.reduce(
    (total, value, place) => total + value * (place < 17 ? 3 ** place : 1),
    0,
  );
  return sum % ALPHABET.length === 0;
}
