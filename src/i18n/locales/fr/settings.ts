export const settings = {
  title: 'Réglages',
  notifications: {
    title: 'M’alerter pour',
    blockedTitle: 'Les notifications sont désactivées',
    blockedMessage: 'Les alertes ne s’affichent que dans l’app.',
    topic: {
      crisis: 'Événements de crise',
      weather: 'Vigilance météo',
      forestFire: 'Feux de forêt',
      technological: 'Événements technologiques',
    },
  },
  location: {
    title: 'Localisation',
    mode: { off: 'Jamais', foreground: 'App ouverte', background: 'Toujours' },
    description: {
      off: 'Vous choisissez vous-même la commune.',
      foreground: 'Vigie trouve votre commune quand l’app est ouverte.',
      background: 'Vigie trouve votre commune même quand l’app est fermée.',
    },
    overridden: 'Les alertes suivent la commune choisie, pas votre position.',
    refused: {
      foreground: 'Le téléphone n’autorise pas Vigie à vous localiser.',
      background: 'Le téléphone n’autorise pas la localisation en arrière-plan.',
    },
    openPermissions: 'Modifier l’autorisation',
  },
  general: 'Général',
  municipality: 'Commune',
  automatic: 'Automatique',
  language: { title: 'Langue', system: 'Système', fr: 'Français', en: 'English' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Claire', dark: 'Sombre' },
  myReports: 'Mes signalements',
  agent: 'Espace agent',
};
