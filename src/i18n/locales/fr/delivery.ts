export const delivery = {
  title: 'Serai-je alerté ?',
  summary: {
    ok: { title: 'Ce téléphone est prêt', message: 'Il peut recevoir les alertes de Vigie.' },
    limited: {
      title: 'Oui, avec des limites',
      message: 'Vérifiez les points signalés ci-dessous.',
    },
    failed: {
      title: 'Vous risquez de manquer une alerte',
      message: 'Corrigez les points signalés ci-dessous.',
    },
  },
  status: { ok: 'Prêt', limited: 'À vérifier', failed: 'À corriger' },
  notifications: {
    title: 'Notifications',
    granted: 'Autorisées sur ce téléphone.',
    refused: 'Non autorisées. Les alertes ne s’affichent que dans l’app.',
    blockedChannels: 'Désactivées dans les réglages du téléphone : {{names}}.',
    fix: 'Autoriser les notifications',
  },
  topics: {
    title: 'Types d’alerte',
    all: 'Tous sont activés.',
    disabled_one: '{{count}} type d’alerte est désactivé.',
    disabled_other: '{{count}} types d’alerte sont désactivés.',
    fix: 'Tout activer',
  },
  location: {
    title: 'Localisation',
    background: 'Les alertes vous suivent, même quand l’app est fermée.',
    foreground: 'Un changement de commune n’est détecté que si l’app est ouverte.',
    off: 'Désactivée. Les alertes ne suivent pas vos déplacements.',
    servicesDisabled: 'La localisation du téléphone est coupée.',
    approximate: 'Votre position est approximative : la commune peut être inexacte.',
    fix: 'Autoriser en arrière-plan',
  },
  municipality: {
    title: 'Commune',
    gps: '{{municipality}}, d’après votre position.',
    manual: '{{municipality}}, choisie manuellement. Ce choix s’applique où que vous soyez.',
    last: '{{municipality}}, votre dernière commune connue.',
    none: 'Aucune commune n’est choisie.',
    followPosition: 'Suivre ma position',
    choose: 'Choisir une commune',
  },
  registration: {
    title: 'Inscription aux alertes',
    registered: 'Confirmée par le serveur {{time}}.',
    pending: 'Envoi au serveur en cours.',
    failed: 'Le serveur n’a pas confirmé vos réglages.',
    fix: 'Relancer l’inscription',
  },
  contact: {
    title: 'Dernier contact avec le serveur',
    never: 'Aucun pour le moment.',
    fix: 'Vérifier maintenant',
  },
  test: {
    send: 'Envoyer une notification de test',
    hint: 'Elle passe par le serveur, pour ce téléphone seulement.',
    received: 'Test reçu sur ce téléphone.',
    receivedInApp:
      'Test reçu, mais seulement dans l’app : les notifications ne sont pas autorisées.',
    failed: 'Le test n’a pas pu être envoyé. Vérifiez votre connexion, puis réessayez.',
    timedOut: 'Le test a été envoyé, mais il n’est pas arrivé. Essayez sur un autre réseau.',
  },
  limits: {
    title: 'Ce que Vigie peut recevoir',
    open: { title: 'App ouverte', message: 'Les alertes arrivent aussitôt.' },
    closed: {
      title: 'App fermée',
      message:
        'Les alertes attendent que le téléphone réveille l’app, ce qui peut prendre 15 minutes ou plus. Si vous forcez son arrêt, elles peuvent ne pas arriver.',
    },
    sirens: {
      title: 'Sirènes et FR-Alert',
      message: 'Vigie ne les remplace pas. Suivez toujours leurs consignes.',
    },
  },
};
