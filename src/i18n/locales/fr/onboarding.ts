export const onboarding = {
  skip: 'Pas maintenant',
  welcome: {
    title: 'Soyez alerté là où vous êtes',
    alerts: { title: 'Les alertes de votre commune', subtitle: 'Météo, feux de forêt, accidents' },
    offline: { title: 'Les bons réflexes', subtitle: 'Même sans réseau' },
    privacy: { title: 'Sans compte', subtitle: 'Votre position sert à trouver la commune' },
    allow: 'Autoriser pendant l’utilisation',
    chooseManually: 'Choisir ma commune',
  },
  backgroundLocation: {
    title: 'Des alertes qui suivent vos trajets',
    travel: {
      title: 'D’une commune à l’autre',
      subtitle: 'Vigie utilise votre position même quand l’app est fermée',
    },
    battery: { title: 'Économe en batterie', subtitle: 'Seuls les grands déplacements comptent' },
    privacy: { title: 'Votre position reste privée', subtitle: 'Seule la commune est transmise' },
    allow: 'Autoriser en arrière-plan',
  },
  notifications: {
    title: 'Soyez prévenu quand il faut agir',
    alerts: { title: 'Seulement l’essentiel', subtitle: 'Vigilances et alertes, à votre choix' },
    delay: { title: 'Un délai si l’app est fermée', subtitle: 'Parfois 15 minutes ou plus' },
    officialAlerts: {
      title: 'En plus des sirènes',
      subtitle: 'Vigie ne remplace ni les sirènes ni FR-Alert',
    },
    allow: 'Activer les notifications',
  },
  manualChoice: {
    preferred: 'Vous pourrez en changer à tout moment',
    locationRefused: 'Vigie fonctionne aussi sans localisation',
    outsideArea: 'Vous êtes hors de la zone couverte',
    positionUnknown: 'Votre position est introuvable',
    notificationsNext:
      'Acceptez ensuite les notifications pour recevoir les alertes de la commune.',
    overridesPosition:
      'Vous recevrez les alertes de la commune choisie, où que vous soyez. « Suivre ma position », sur l’accueil, annule ce choix.',
  },
};
