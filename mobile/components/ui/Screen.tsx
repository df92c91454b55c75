import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScroll, KeyboardShrink, KeyboardSticky } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { MaxTextScale, TEXT_SCALE } from './textScale';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Fixed under the title: a search bar, tabs, filters. */
  toolbar?: ReactNode;
  /** The strip at the bottom, above the keyboard. Its children form a row. */
  footer?: ReactNode;
  /** Turn off for a screen that holds a list. Its content then has no padding. */
  scroll?: boolean;
  /** Uses the width of a desktop window, in place of a readable column. */
  wide?: boolean;
}

const fillHeight = { flexGrow: 1 };

/** The frame of every screen: header, offline banner, safe areas and room for the keyboard. */
export function Screen({
  children,
  toolbar,
  footer,
  scroll = true,
  wide = false,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const column = clsx('w-full self-center', wide ? 'max-w-wide' : 'max-w-column');

  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);

  const top = (
    <>
      <View className="border-b border-line bg-surface" style={{ paddingTop: insets.top }}>
        <View className={column}>
          <MaxTextScale value={TEXT_SCALE.bars}>
            <ScreenHeader {...header} />
            {toolbar ? <View className="gap-2 px-4 pb-2">{toolbar}</View> : null}
          </MaxTextScale>
        </View>
      </View>
      <OfflineBanner />
    </>
  );
  const strip = footer ? (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: bottomInset }}>
      <View className={clsx(column, 'flex-row items-center gap-3 px-4 py-3')}>{footer}</View>
    </View>
  ) : null;
  const contentInset = { paddingBottom: footer ? 0 : bottomInset };

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {scroll ? (
        <>
          {top}
          <KeyboardScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[fillHeight, contentInset]}
          >
            <View className={clsx(column, 'grow gap-4 p-4')}>{children}</View>
          </KeyboardScroll>
          {strip && <KeyboardSticky bottomInset={bottomInset}>{strip}</KeyboardSticky>}
        </>
      ) : (
        <KeyboardShrink bottomInset={bottomInset}>
          {top}
          <View className={clsx(column, 'flex-1')} style={contentInset}>
            {children}
          </View>
          {strip}
        </KeyboardShrink>
      )}
    </View>
  );
}
