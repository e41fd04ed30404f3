@import 'tailwindcss';
@import 'leaflet/dist/leaflet.css' layer(base);
@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-500.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/poppins/latin-600.css';
@import './theme.css';
@import './map.css';

@layer base {
  * {
    @apply border-border;
  }

  html {
    /* Keeps a focused control clear of the sticky header and action bar. */
    @apply scroll-py-32;
  }

  body {
    @apply bg-background text-sm wrap-break-word text-foreground antialiased;
  }

  button,
  select {
    @apply cursor-pointer;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .markdown {
    @apply space-y-3 leading-6;

    :is(h1, h2, h3, h4) {
      @apply pt-1 font-title text-base font-semibold;
    }

    ul {
      @apply list-disc space-y-1 pl-5;
    }

    ol {
      @apply list-decimal space-y-1 pl-5;
    }

    a {
      @apply text-primary underline;
    }

    strong {
      @apply font-semibold;
    }

    blockquote {
      @apply border-l-4 pl-3 text-secondary;
    }

    img {
      @apply rounded-control;
    }
  }
}

/* Sonner injects its styles outside any cascade layer, so these must be unlayered too. */
:root [data-sonner-toaster][data-sonner-theme] {
  --normal-bg: var(--color-foreground);
  --normal-text: var(--color-background);
  --normal-border: transparent;
  --border-radius: var(--radius-control);
  font-family: var(--font-sans);
}
