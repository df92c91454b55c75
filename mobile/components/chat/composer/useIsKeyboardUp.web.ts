/** A browser scrolls the page to make room for its keyboard. */
export function useIsKeyboardUp(): boolean {
  return false;
}
