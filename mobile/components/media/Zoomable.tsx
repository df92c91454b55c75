import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type Size, type SwipeDirection } from 'react-native-zoom-toolkit';

interface ZoomableProps {
  /** 1 for the next picture, -1 for the one before. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

const steps: Partial<Record<SwipeDirection, number>> = { left: 1, right: -1 };

/** Fills its parent, and zooms by pinch or double tap. A modal needs a gesture root of its own. */
export function Zoomable({ onSwipe, children }: ZoomableProps): ReactElement {
  const [size, setSize] = useState<Size<number>>();
  return (
    <GestureHandlerRootView>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <ResumableZoom maxScale={4} onSwipe={(direction) => onSwipe(steps[direction] ?? 0)}>
          <View style={size}>{children}</View>
        </ResumableZoom>
      </View>
    </GestureHandlerRootView>
  );
}
