@layer components {
  .leaflet-container {
    @apply bg-map-outside font-sans -outline-offset-2;
  }

  .leaflet-bar {
    @apply overflow-hidden rounded-control border border-border shadow-card;

    a {
      @apply grid size-control place-items-center border-border bg-surface font-sans font-normal text-foreground -outline-offset-2 hover:bg-muted;
    }
  }

  .leaflet-control-attribution {
    @apply bg-surface text-secondary;

    a {
      @apply text-primary underline;
    }
  }

  .map-boundary {
    @apply fill-map-land stroke-map-border stroke-1 outline-none;
    fill-opacity: 1;
  }

  .map-boundary-selected {
    @apply fill-map-selected stroke-primary;
    fill-opacity: 1;
    stroke-width: 2.5;
  }

  [data-has-tiles='true'] :is(.map-boundary, .map-boundary-selected) {
    fill-opacity: 0.3;
  }

  .map-zone {
    @apply fill-danger stroke-danger;
    fill-opacity: 0.14;
    stroke-dasharray: 5 5;
    stroke-width: 1.5;
  }
}
