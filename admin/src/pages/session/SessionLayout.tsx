import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand, Logo } from '../../components/layout/Brand';
import { LanguageControl } from '../../components/layout/LanguageControl';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';

interface SessionLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of the pages that need no session. */
export function SessionLayout({ title, description, children }: SessionLayoutProps): ReactElement {
  const { t } = useTranslation();
  useDocumentTitle(title);
  return (
    <div className="grid min-h-dvh grid-cols-1 bg-surface lg:grid-cols-2">
      <div className="flex flex-col p-4 sm:p-8">
        <header>
          <Brand />
        </header>
        <main className="m-auto flex w-full max-w-sm flex-col gap-4 py-10">
          <div className="mb-2 space-y-2">
            <h1 className="font-title text-3xl font-semibold">{title}</h1>
            <p className="text-secondary">{description}</p>
          </div>
          {children}
        </main>
        <footer className="self-center">
          <LanguageControl />
        </footer>
      </div>
      <aside className="m-4 flex flex-col items-center justify-center gap-10 rounded-dialog bg-info-solid p-10 text-center text-white max-lg:hidden">
        <div className="rounded-full bg-white/5 p-10">
          <div className="rounded-full bg-white/10 p-10">
            <div className="rounded-full bg-white/85 p-9">
              <Logo className="size-24" />
            </div>
          </div>
        </div>
        <div className="max-w-md space-y-3">
          <p className="font-title text-3xl font-semibold">{t('session.tagline')}</p>
          <p className="text-base">{t('session.pitch')}</p>
        </div>
      </aside>
    </div>
  );
}
