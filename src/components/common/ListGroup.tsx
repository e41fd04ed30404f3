import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { borderWidth, createStyles, spacing } from '../../theme';
import { Card } from './Card';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { paddingHorizontal: spacing.lg },
  divider: { height: borderWidth.thin, backgroundColor: colors.border },
}));
