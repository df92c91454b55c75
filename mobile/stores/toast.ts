import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'neutral';
}

export const useToast = create<{ current?: Toast }>(() => ({}));

/** Shows a short message over any screen, for a few seconds. */
export function toast(message: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ current: { message, tone } });
}
