import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RiskTheme } from '../../api/schema';
import { useContent } from '../../hooks/useContent';
import { useLanguage } from '../../hooks/useSystem';
import { joinLabels, localizeText } from '../../i18n/formatText';
import { useRootNavigation } from '../../navigation/routes';
import { createStyles, size, spacing, useTheme } from '../../theme';
import {
  AppText,
  Card,
  Grid,
  IconTile,
  parseIconName,
  Section,
  Skeleton,
  SkeletonGroup,
} from '../common';

interface ThemeCardProps {
  municipalityId: string | null;
  theme: RiskTheme;
  /** Null while the municipality's risks are loading. */
  countLabel: string | null;
}

function ThemeCard({ municipalityId, theme, countLabel }: ThemeCardProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useTheme();
  const navigation = useRootNavigation();
  const label = localizeText(theme.label, useLanguage());
  return (
    <Card
      aria-label={joinLabels(label, countLabel)}
      onPress={() => navigation.navigate('Theme', { municipalityId, themeId: theme.id })}
      style={styles.card}
    >
      <IconTile icon={parseIconName(theme.icon)} tone={theme.id} />
      <View>
        <AppText
          variant={isNarrow && !isLargeText ? 'secondaryStrong' : 'label'}
          style={styles.label}
        >
          {label}
        </AppText>
        {countLabel === null ? (
          <View style={styles.countPlaceholder}>
            <SkeletonGroup>
              <Skeleton width={size.tileLarge} />
            </SkeletonGroup>
          </View>
        ) : (
          <AppText variant="secondary">{countLabel}</AppText>
        )}
      </View>
    </Card>
  );
}

interface ThemeGridProps {
  municipalityId: string | null;
  title: string;
}

/** The cards stay usable while loading, so that a slow network never hides the bundled articles. */
export function ThemeGrid({ municipalityId, title }: ThemeGridProps): ReactElement {
  const { t } = useTranslation();
  const { status, themes, risks } = useContent(municipalityId);
  const isGeneral = status === 'unavailable';
  const cards = themes.flatMap(theme => {
    const count = risks.filter(risk => risk.themeId === theme.id).length;
    const countLabel = t(isGeneral ? 'risks.articleCount' : 'risks.riskCount', { count });
    return count === 0 ? (
      []
    ) : (
      <ThemeCard
        key={theme.id}
        municipalityId={municipalityId}
        theme={theme}
        countLabel={status === 'loading' ? null : countLabel}
      />
    );
  });
  return (
    <Section title={isGeneral ? t('risks.general.title') : title}>
      {isGeneral && (
        <AppText variant="secondary">
          {t(
            municipalityId === null
              ? 'risks.general.messageWithoutMunicipality'
              : 'risks.general.message',
          )}
        </AppText>
      )}
      {cards.length > 0 ? (
        <Grid>{cards}</Grid>
      ) : (
        <AppText variant="secondary">{t('risks.empty.message')}</AppText>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ typography }) => ({
  card: { flexGrow: 1 },
  // The longest theme label needs the card's right padding on a narrow screen.
  label: { marginRight: -spacing.md },
  countPlaceholder: { height: typography.secondary.lineHeight, justifyContent: 'center' },
}));
