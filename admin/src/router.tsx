import { createBrowserRouter, type RouteObject } from 'react-router';
import { MunicipalityLayout } from './components/layout/MunicipalityLayout';
import { RequireRole } from './components/layout/RequireRole';
import { RootLayout } from './components/layout/RootLayout';
import { SessionGate } from './components/layout/SessionGate';
import { SplashScreen } from './components/layout/StandaloneLayout';
import { AccountPage } from './pages/account/AccountPage';
import { AuditLogPage } from './pages/auditLog/AuditLogPage';
import { ContactsPage } from './pages/contacts/ContactsPage';
import { CrashPage, NotFoundPage } from './pages/ErrorPages';
import { EventsPage } from './pages/events/EventsPage';
import { HomeRedirect } from './pages/HomeRedirect';
import { InfoPage } from './pages/info/InfoPage';
import { ReportsPage } from './pages/reports/ReportsPage';
import { RisksPage } from './pages/risks/RisksPage';
import { ForgotPasswordPage } from './pages/session/ForgotPasswordPage';
import { SetPasswordPage } from './pages/session/SetPasswordPage';
import { SheltersPage } from './pages/shelters/SheltersPage';
import { SituationPage } from './pages/situation/SituationPage';
import { TeamPage } from './pages/team/TeamPage';
import { TerritoryPage } from './pages/territory/TerritoryPage';
import { WarningsPage } from './pages/warnings/WarningsPage';

const editorRoutes: RouteObject[] = [
  { path: 'warnings', Component: WarningsPage },
  { path: 'risks', Component: RisksPage },
  {
    path: 'risks/article/:articleId?',
    // Loaded on demand, because only this page needs the Markdown renderer.
    lazy: async () => ({ Component: (await import('./pages/article/ArticlePage')).ArticlePage }),
  },
  { path: 'info', Component: InfoPage },
  { path: 'contacts', Component: ContactsPage },
  { path: 'team', Component: TeamPage },
];

const municipalityRoutes: RouteObject[] = [
  { index: true, Component: SituationPage },
  { path: 'events', Component: EventsPage },
  { path: 'reports', Component: ReportsPage },
  { path: 'shelters', Component: SheltersPage },
  { path: 'audit-log', Component: AuditLogPage },
  { path: 'account', Component: AccountPage },
  { element: <RequireRole minimumRole="editor" />, children: editorRoutes },
  {
    element: <RequireRole minimumRole="admin" />,
    children: [{ path: 'territory', Component: TerritoryPage }],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      ErrorBoundary: CrashPage,
      HydrateFallback: SplashScreen,
      children: [
        { path: 'forgot-password', Component: ForgotPasswordPage },
        { path: 'set-password', Component: SetPasswordPage },
        {
          Component: SessionGate,
          children: [
            { index: true, Component: HomeRedirect },
            {
              path: ':municipalityId',
              Component: MunicipalityLayout,
              children: municipalityRoutes,
            },
          ],
        },
      ],
    },
  ],
  { basename: '/admin' },
);
