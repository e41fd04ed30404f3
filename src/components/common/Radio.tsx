import type { ReactElement } from 'react';
import { createStyles, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="control" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}

export function RadioCard(props: RadioProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={props.isSelected && styles.selected}>
      <RadioRow {...props} style={styles.row} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
}));
