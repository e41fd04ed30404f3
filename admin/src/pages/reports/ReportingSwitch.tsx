import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setReporting } from '../../api/situation';
import { Switch } from '../../components/ui/Switch';
import { useHasRole } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';

/** A switch for an editor, and plain text for an agent. */
export function ReportingSwitch(): ReactNode {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const { query, reportingEnabled } = useSituation();
  const isEditor = useHasRole('editor');
  const { runAction } = useAction();

  if (!query.data) {
    return null;
  }
  if (!isEditor) {
    return (
      <p className="mr-2 text-secondary">
        {t(reportingEnabled ? 'reports.enabled' : 'reports.disabled')}
      </p>
    );
  }
  return (
    <Switch
      label={t('reports.enabled')}
      isChecked={reportingEnabled}
      onChange={isEnabled =>
        runAction({
          execute: () => setReporting(municipality.id, isEnabled),
          successMessage: t(isEnabled ? 'reports.nowEnabled' : 'reports.nowDisabled'),
        })
      }
    />
  );
}
