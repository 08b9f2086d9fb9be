import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

interface PanelProps extends ViewProps {
  /** For rows: a rule between the children, and no padding above or below. */
  ruled?: boolean;
  /** No fill or side padding, for rows that already lie on a surface such as a sheet. */
  bare?: boolean;
}

export function Panel({ ruled, bare, style, children, ...rest }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[!bare && styles.panel, !ruled && styles.padded, style]} {...rest}>
      {ruled
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.rule} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  padded: { gap: SPACE.md, paddingVertical: SPACE.lg },
  rule: { height: 1, backgroundColor: colours.rule },
}));
