import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import logoUrl from '../../src/assets/logo.svg';
import { queryClient } from './api/queryClient';
import { initializeI18n } from './i18n';
import { applyAppearance, getAppearance } from './lib/appearance';
import { router } from './router';
import './styles/index.css';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

applyAppearance(getAppearance());
initializeI18n();

createRoot(rootElement).render(
  <StrictMode>
    <link rel="icon" type="image/svg+xml" href={logoUrl} />
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </StrictMode>,
);
