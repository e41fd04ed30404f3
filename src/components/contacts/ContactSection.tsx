import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact, ContactType } from '../../api/schema';
import { useContent } from '../../hooks/useContent';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme';
import {
  FieldError,
  FrenchLabel,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  Section,
} from '../common';
import { ContentPlaceholder } from '../info/ContentPlaceholder';

const CONTACT_ICONS: Record<ContactType, IconName> = {
  phone: 'phone',
  website: 'web',
  facebook: 'facebook',
  instagram: 'instagram',
  twitter: 'twitter',
};

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { localize, isTranslationMissing } = useFormatters();
  const { links } = usePlatform();
  const { isLargeText } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const isPhone = contact.type === 'phone';
  const actionIcon = isPhone ? undefined : <Icon name="open-in-new" size="sm" color="control" />;
  return (
    <ListRow
      role={isPhone ? 'button' : 'link'}
      icon={CONTACT_ICONS[contact.type]}
      iconTone="info"
      title={localize(contact.label)}
      subtitle={contact.value}
      maxSubtitleLines={isPhone ? undefined : 1}
      trailing={isLargeText ? null : actionIcon}
      onPress={() => void links.openUrl(contact.url).then(isOpened => setHasFailed(!isOpened))}
    >
      {hasFailed ? (
        <FieldError message={t('contacts.openFailed')} />
      ) : (
        isTranslationMissing(contact.label) && <FrenchLabel />
      )}
    </ListRow>
  );
}

interface ContactSectionProps {
  municipalityId: string;
  title: string;
}

export function ContactSection({ municipalityId, title }: ContactSectionProps): ReactElement {
  const { t } = useTranslation();
  const { status, contacts } = useContent(municipalityId);
  return (
    <Section title={title}>
      {status !== 'ready' && <ContentPlaceholder municipalityId={municipalityId} />}
      {status === 'ready' && contacts.length === 0 && (
        <Notice tone="neutral" message={t('contacts.empty')} />
      )}
      {contacts.length > 0 && (
        <ListGroup>
          {contacts.map(contact => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
