import { act } from '@testing-library/react-native';

/**
 * For a timer's callback that sets state. It fires while a test waits, in `waitFor` or in `act`.
 * In the second case another `act` would end the first early.
 */
export function actOnTimer(update: () => void): void {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) update();
  else act(() => void update());
}
