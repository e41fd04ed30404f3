import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), tailwindcss()],
  // The content security policy allows no font in a data: URL.
  build: { assetsInlineLimit: 0 },
  server: {
    proxy: { '^/(?!admin(/|$))': process.env.API_URL ?? 'http://127.0.0.1:8080' },
  },
});
