import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Lang } from '../../api/schema';
import { LOCALES } from '../../i18n/formatText';
import { createStyles, radius, size, spacing } from '../../theme';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';

interface NumberedListProps {
  items: readonly string[];
  /** The language in which a screen reader speaks `items`. */
  lang?: Lang;
}

export function NumberedList({ items, lang }: NumberedListProps): ReactElement {
  const styles = useStyles();
  return (
    <ListGroup role="list">
      {items.map((item, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          accessibilityLanguage={lang && LOCALES[lang]}
          style={styles.item}
        >
          <View style={styles.number}>
            <AppText variant="secondaryStrong" tone="info">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="bodyLarge" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ tones, typography, isLargeText }) => {
  const numberSize = Math.max(size.stepNumber, typography.secondaryStrong.lineHeight + spacing.xs);
  return {
    item: {
      flexDirection: isLargeText ? 'column' : 'row',
      columnGap: spacing.md,
      paddingVertical: spacing.md,
    },
    number: {
      width: numberSize,
      height: numberSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: tones.info.background,
    },
    text: { paddingTop: spacing.xxs },
  };
});
