import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from './ModalLayer';
import { MaxTextScale, TEXT_SCALE } from './textScale';
import { useCloseOnLeave } from './useCloseOnLeave';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** A sheet sits at the bottom of a phone's screen; a dialog is always centred. */
  kind: 'sheet' | 'dialog';
  tall?: boolean;
  children: ReactNode;
}

/** A panel over a dimmed screen. A tap outside, Escape or Android's back button closes it. */
export function Overlay({ label, onClose, kind, tall, children }: OverlayProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useCloseOnLeave(onClose);
  const sheet = kind === 'sheet';
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View
        className={clsx(
          'flex-1 items-center bg-black/50',
          sheet ? 'justify-end sm:justify-center' : 'justify-center px-6',
        )}
      >
        <View
          className={clsx(
            'z-10 max-h-[88%] w-full overflow-hidden bg-surface',
            sheet ? 'max-w-lg rounded-t-sheet pt-2 sm:rounded-b-sheet' : 'max-w-sm rounded-sheet',
            tall && 'h-[88%]',
          )}
          style={{ paddingBottom: sheet ? bottom : 0 }}
        >
          <MaxTextScale value={TEXT_SCALE.content}>{children}</MaxTextScale>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      </View>
    </ModalLayer>
  );
}
