import { create } from 'zustand';

/** The count on the Messages tab. */
export const useUnreadTotal = create<number>(() => 0);

export function setUnreadTotal(total: number): void {
  useUnreadTotal.setState(total, true);
}
