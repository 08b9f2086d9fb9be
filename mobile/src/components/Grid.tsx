import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/metrics';

interface GridProps extends Omit<ViewProps, 'style'> {
  columns: number;
  gap?: keyof typeof SPACE;
}

/** Equal columns that wrap. */
export function Grid({ columns, gap = 'md', children, ...rest }: GridProps): ReactElement {
  const padding = SPACE[gap] / 2;
  // Rounded down, so that a row of thirds never adds up to more than the whole.
  const width = `${Math.floor(10_000 / columns) / 100}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -padding }} {...rest}>
      {Children.map(children, (child) => child && <View style={{ width, padding }}>{child}</View>)}
    </View>
  );
}
