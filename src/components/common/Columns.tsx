import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

interface ColumnsProps {
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays its children out side by side at equal widths, and stacks them under large text. */
export function Columns({ gap = 'md', children }: ColumnsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, { gap: spacing[gap] }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  container: { flexDirection: isLargeText ? 'column' : 'row' },
  column: isLargeText ? {} : { flex: 1 },
}));
