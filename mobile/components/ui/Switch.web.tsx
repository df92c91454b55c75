import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { SwitchProps } from './Switch';

/** react-native-web's own switch is too small for a thumb, and its white knob is lost on a card. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onClick={() => onChange(!value)}
      className="py-2 disabled:opacity-40"
    >
      <span
        className={clsx(
          'block w-12 rounded-full p-0.5 transition-colors',
          value ? 'bg-primary' : 'bg-outline',
        )}
      >
        <span
          className={clsx(
            'block h-6 w-6 rounded-full bg-on-primary transition-transform',
            value && 'translate-x-5',
          )}
        />
      </span>
    </button>
  );
}
