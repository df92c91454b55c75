import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/useColors';
import { SheetFooter, SheetHeader, type SheetProps } from './SheetParts';
import { useCloseOnLeave } from './useCloseOnLeave';

const fullHeight = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

/** A bottom sheet. Its content is drawn at the app's root, outside the screen's own contexts. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, children, footer, tall = false }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  useCloseOnLeave(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also fires after the owner has hidden the sheet, and may have opened another.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? fullHeight : undefined}
      topInset={insets.top + 24}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The sheet grows with this padding. It would ignore a `bottomInset` that changes while open. */}
        <View aria-modal style={{ paddingBottom: Math.max(keyboardHeight, insets.bottom) }}>
          <SheetHeader title={title} onClose={onClose} />
          <View className="gap-4 px-4 pb-4">{children}</View>
          <SheetFooter>{footer}</SheetFooter>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
