import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
  count?: 2 | 3;
  /** Wrap sooner rather than make a column narrower than this. */
  minWidth?: number;
}

/** Equal columns that wrap: a grid of tiles, or fields and buttons side by side. */
export function Columns({ children, count = 2, minWidth = 0 }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: 1, flexBasis: count === 2 ? '40%' : '28%', minWidth }}>
            {child}
          </View>
        ))}
    </View>
  );
}
