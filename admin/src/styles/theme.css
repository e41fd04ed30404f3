/* A phone in landscape, or with its keyboard open. */
@custom-variant short (@media (height < 30rem));

/* Each colour is light-dark(light value, dark value); `color-scheme` on :root selects one. */
@theme static {
  --font-sans: Inter, system-ui, sans-serif;
  --font-title: Poppins, Inter, system-ui, sans-serif;

  --spacing-control: 2.625rem;
  --radius-control: 0.75rem;
  --radius-card: 1rem;
  --radius-dialog: 1.5rem;
  --shadow-card: 0 1px 3px rgb(15 23 42 / 0.07);
  --shadow-raised: 0 2px 6px rgb(15 23 42 / 0.3);
  --shadow-dialog: 0 24px 64px rgb(15 23 42 / 0.3);

  --color-*: initial;
  --color-white: #ffffff;
  --color-ink: #0f172a;
  --color-scrim: light-dark(rgb(15 23 42 / 0.55), rgb(2 6 23 / 0.75));
  --color-background: light-dark(#f8fafc, #0f172a);
  --color-surface: light-dark(#ffffff, #1e293b);
  --color-muted: light-dark(#f1f5f9, #2a374b);
  --color-border: light-dark(#e2e8f0, #334155);
  --color-input: light-dark(#8794a8, #71819a);
  --color-foreground: light-dark(#0f172a, #f8fafc);
  --color-secondary: light-dark(#475569, #cbd5e1);
  --color-track: light-dark(#e2e8f0, #0b1222);
  --color-thumb: light-dark(#ffffff, #3b4a61);
  --color-primary: light-dark(#2563eb, #60a5fa);
  --color-primary-hover: light-dark(#1d4ed8, #93c5fd);
  --color-on-primary: light-dark(#ffffff, #0f172a);

  --color-level-yellow: #fde047;
  --color-level-orange: #fb923c;
  --color-level-red: #b91c1c;
  --color-level-red-deep: #7f1d1d;

  --color-neutral-soft: light-dark(#e2e8f0, #334155);
  --color-neutral: light-dark(#334155, #e2e8f0);
  --color-neutral-solid: #64748b;
  --color-info-soft: light-dark(#dbeafe, #1e3a8a);
  --color-info: light-dark(#1d4ed8, #dbeafe);
  --color-info-solid: #1d4ed8;
  --color-success-soft: light-dark(#d1fae5, #064e3b);
  --color-success: light-dark(#065f46, #a7f3d0);
  --color-success-solid: #047857;
  --color-caution-soft: light-dark(#fef9c3, #54400c);
  --color-caution: light-dark(#854d0e, #fef08a);
  --color-warning-soft: light-dark(#ffedd5, #5f2a10);
  --color-warning: light-dark(#9a3412, #fed7aa);
  --color-danger-soft: light-dark(#fee2e2, #611a1a);
  --color-danger: light-dark(#b91c1c, #fca5a5);
  --color-natural-soft: light-dark(#ccfbf1, #0f766e);
  --color-natural: light-dark(#0f766e, #ccfbf1);
  --color-natural-solid: #0f766e;
  --color-technological-soft: light-dark(#ede9fe, #6d28d9);
  --color-technological: light-dark(#6d28d9, #ede9fe);
  --color-technological-solid: #6d28d9;
  --color-health-soft: light-dark(#fce7f3, #be185d);
  --color-health: light-dark(#be185d, #fce7f3);
  --color-health-solid: #be185d;
  --color-exercise: #155e75;

  --color-map-outside: light-dark(#e6ebf1, #0b1222);
  --color-map-land: light-dark(#eff4ee, #1e293b);
  --color-map-selected: light-dark(#dde8fb, #223a5e);
  --color-map-border: light-dark(#c3cddb, #475569);

  --animate-fade-in: fade-in 150ms ease-out;

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }
}

:root {
  color-scheme: light dark;

  @media (pointer: coarse) {
    --spacing-control: 3rem;
  }
}

:root[data-appearance='light'] {
  color-scheme: light;
}

:root[data-appearance='dark'] {
  color-scheme: dark;
}
