import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useAlerts } from '../../hooks/useSituation';
import { useFormatters } from '../../i18n/useFormatters';
import { summarizeAlerts } from './alertSummaries';

interface AlertAnnouncerProps {
  municipalityId: string;
  onNewAlert: () => void;
}

/** Reads each alert that appears or changes after mounting to a screen reader, once. */
export function AlertAnnouncer({ municipalityId, onNewAlert }: AlertAnnouncerProps): null {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const announceOnce = useAnnouncer('home');
  const summaries = summarizeAlerts(t, localize, useAlerts(municipalityId));
  const knownKeys = useRef(summaries.map(summary => summary.versionKey));

  useEffect(() => {
    const newSummaries = summaries.filter(
      summary => !knownKeys.current.includes(summary.versionKey),
    );
    knownKeys.current = summaries.map(summary => summary.versionKey);
    // One message for all, since each announcement interrupts the previous one.
    const subject = newSummaries.find(summary => summary.id !== 'crisis') ?? newSummaries[0];
    if (subject) {
      announceOnce(subject.id, newSummaries.map(summary => summary.spokenText).join('. '));
      onNewAlert();
    }
  }, [summaries, announceOnce, onNewAlert]);

  return null;
}
