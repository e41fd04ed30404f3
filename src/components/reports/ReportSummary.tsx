import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PublicReport } from '../../api/schema';
import { THEME_ICONS } from '../../theme';
import { AppText, Card, ListRow } from '../common';

interface ReportSummaryProps {
  report: Pick<PublicReport, 'themeId' | 'note'>;
  subtitle: string;
  children?: ReactNode;
}

export function ReportSummary({ report, subtitle, children }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { themeId, note } = report;
  return (
    <Card>
      <ListRow
        title={t(`vocabulary.reportTheme.${themeId}`)}
        subtitle={subtitle}
        icon={THEME_ICONS[themeId]}
        iconTone={themeId}
        style={styles.row}
      />
      {note ? <AppText selectable>{note}</AppText> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 0, paddingVertical: 0 } });
