import {
  mdiFacebook,
  mdiInstagram,
  mdiPhone,
  mdiPhoneOutline,
  mdiPlus,
  mdiTwitter,
  mdiWeb,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact, ContactType } from '../../../../src/api/schema';
import { deleteContact } from '../../api/contacts';
import { useContentQuery } from '../../api/content';
import { UntranslatedBadge } from '../../components/alerts/Badges';
import type { TileSymbol } from '../../components/alerts/symbols';
import { PageHeader } from '../../components/layout/PageHeader';
import { OrderedList } from '../../components/lists/OrderedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { DeleteButton, EditButton } from '../../components/ui/RowActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { ContactDialog } from './ContactDialog';

const CONTACT_SYMBOLS: Record<ContactType, TileSymbol> = {
  phone: { icon: mdiPhone, tone: 'natural' },
  website: { icon: mdiWeb, tone: 'technological' },
  facebook: { icon: mdiFacebook, tone: 'info' },
  instagram: { icon: mdiInstagram, tone: 'health' },
  twitter: { icon: mdiTwitter, tone: 'neutral' },
};

export function ContactsPage(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const query = useContentQuery(useMunicipality().id);
  const { dialogProps, openEditor } = useItemEditor(query.data?.contacts);
  const getName = (contact: Contact): string => localize(contact.label);

  return (
    <>
      <PageHeader title={t('navigation.contacts')} description={t('contacts.description')}>
        <Button icon={mdiPlus} onClick={() => openEditor(null)}>
          {t('contacts.add')}
        </Button>
      </PageHeader>
      <QueryBoundary query={query}>
        {({ contacts }) =>
          contacts.length === 0 ? (
            <EmptyState
              icon={mdiPhoneOutline}
              title={t('contacts.empty.title')}
              description={t('contacts.empty.description')}
            />
          ) : (
            <OrderedList
              label={t('navigation.contacts')}
              collection="contacts"
              items={contacts}
              getName={getName}
              renderSummary={contact => (
                <ItemSummary
                  {...CONTACT_SYMBOLS[contact.type]}
                  title={getName(contact)}
                  badges={contact.label.en === null && <UntranslatedBadge />}
                  description={`${t(`contacts.types.${contact.type}`)} · ${contact.value}`}
                />
              )}
              renderActions={contact => (
                <>
                  <EditButton name={getName(contact)} onClick={() => openEditor(contact)} />
                  <DeleteButton
                    name={getName(contact)}
                    consequence={t('contacts.deleteConsequence')}
                    onDelete={() => deleteContact(contact.id)}
                  />
                </>
              )}
            />
          )
        }
      </QueryBoundary>
      {dialogProps && <ContactDialog {...dialogProps} />}
    </>
  );
}
