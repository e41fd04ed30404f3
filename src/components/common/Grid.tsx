import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

/** Two equal columns, or one under large text. */
export function Grid({ children: cells }: { children: ReactElement[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {cells.map(cell => (
        <View key={cell.key} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: isLargeText ? '100%' : '50%', padding: spacing.md / 2 },
}));
