import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Overlay } from './Overlay';
import { SheetFooter, SheetHeader, type SheetProps } from './SheetParts';

/** In a browser a sheet is a real dialog, with focus kept inside and Escape to close. */
export function Sheet({
  visible,
  onClose,
  title,
  children,
  footer,
  tall,
}: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay kind="sheet" label={title} onClose={onClose} tall={tall}>
      <SheetHeader title={title} onClose={onClose} />
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4">{children}</ScrollView>
      <SheetFooter>{footer}</SheetFooter>
    </Overlay>
  );
}
