import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Logo } from './Brand';

/** Centres a page that has no sidebar. */
export function StandaloneLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <main className="mx-auto flex min-h-dvh w-full max-w-md flex-col justify-center gap-6 p-4">
      {children}
    </main>
  );
}

export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <div
      role="status"
      aria-busy
      aria-label={t('common.loading')}
      className="fixed inset-0 grid place-items-center"
    >
      <Logo className="size-16 motion-safe:animate-pulse" />
    </div>
  );
}

interface StartupBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Fills the window with the loading or error state of a query that every page needs. */
export function StartupBoundary<Data>({ query, children }: StartupBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <StandaloneLayout>
      <QueryBoundary query={query} skeleton={<SplashScreen />}>
        {children}
      </QueryBoundary>
    </StandaloneLayout>
  );
}
