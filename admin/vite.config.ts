import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** Libraries change less often than the pages, so browsers keep these chunks across releases. */
const LIBRARY_CHUNKS = [
  { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
  { name: 'leaflet', test: /node_modules[\\/]leaflet[\\/]/ },
  { name: 'components', test: /node_modules[\\/](@radix-ui|@tanstack|sonner)[\\/]/ },
];

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss()],
  build: {
    // The content security policy allows no font in a data: URL.
    assetsInlineLimit: 0,
    rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } },
  },
  server: {
    proxy: { '^/(?!admin(/|$))': process.env.API_URL ?? 'http://127.0.0.1:8080' },
  },
});
