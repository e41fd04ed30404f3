import { mdiClose, mdiMenu } from '@mdi/js';
import { Dialog } from 'radix-ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { IconButton } from '../ui/Button';
import { Brand } from './Brand';
import { Sidebar } from './Sidebar';

export function MobileHeader(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const municipality = useMunicipality();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <div className="flex items-center justify-between gap-2 border-b bg-surface py-2 pr-2 pl-4 lg:hidden">
      <Brand subtitle={localize(municipality.name)} />
      <Dialog.Root open={isMenuOpen} onOpenChange={setIsMenuOpen}>
        <Dialog.Trigger asChild>
          <IconButton
            icon={mdiMenu}
            label={t('navigation.menu')}
            className="text-foreground *:size-6"
          />
        </Dialog.Trigger>
        <Dialog.Portal>
          <Dialog.Overlay className="fixed inset-0 z-40 bg-scrim motion-safe:animate-fade-in" />
          <Dialog.Content
            aria-describedby={undefined}
            className="fixed inset-y-0 right-0 z-40 w-72 bg-surface shadow-dialog motion-safe:animate-fade-in"
          >
            <Dialog.Title className="sr-only">{t('navigation.menu')}</Dialog.Title>
            <Dialog.Close asChild>
              <IconButton
                icon={mdiClose}
                label={t('common.close')}
                className="absolute top-4 right-2"
              />
            </Dialog.Close>
            <Sidebar onNavigate={() => setIsMenuOpen(false)} />
          </Dialog.Content>
        </Dialog.Portal>
      </Dialog.Root>
    </div>
  );
}
