import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export const GRID = { columns: 3, gap: 8 };

/** Squares, three to a row. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap" style={{ margin: -GRID.gap / 2 }}>
      {Children.map(children, (tile) => (
        <View style={{ width: `${100 / GRID.columns - 0.01}%`, padding: GRID.gap / 2 }}>
          <View className="aspect-square">{tile}</View>
        </View>
      ))}
    </View>
  );
}
