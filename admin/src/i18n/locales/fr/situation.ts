export const situationMessages = {
  situation: {
    freshness: { live: 'En direct', connecting: 'Connexion…', stale: 'Situation inconnue' },
    unknownSince: 'Aucune confirmation du serveur {{since}} : la situation a pu changer.',
    unknownEvents: 'Impossible de vérifier les événements',
    exerciseStrip: 'Mode exercice : les événements publiés sont fictifs.',
    figures: 'Chiffres',
    registeredDevices_one: 'appareil inscrit ici',
    registeredDevices_other: 'appareils inscrits ici',
    connectedDevices_one: 'connecté en ce moment',
    connectedDevices_other: 'connectés en ce moment',
    openEvents_one: 'événement en cours',
    openEvents_other: 'événements en cours',
    pendingReports_one: 'signalement à valider',
    pendingReports_other: 'signalements à valider',
  },
  territory: {
    description: 'Le niveau de vigilance le plus élevé et la cellule de crise de chaque commune.',
    map: 'Carte de toutes les communes',
  },
  crisis: {
    label: 'Cellule de crise',
    exerciseRunning: 'Exercice en cours',
    question: '{{action}} ?',
    summary: {
      none: 'Activez-la pour alerter les habitants dès la gravité 2.',
      watch: 'Les habitants voient un bandeau, sans notification.',
      active: 'Les événements de gravité 2 et plus sont envoyés aux habitants.',
      exercise: 'Les habitants reçoivent les événements avec la mention « Exercice ».',
      unknown: 'Le serveur ne confirme plus l’état de la cellule de crise.',
    },
    startWatch: {
      action: 'Passer en veille',
      description: '{{name}} : l’application indiquera que la commune surveille la situation.',
      success: 'La cellule de crise est en veille',
    },
    endWatch: {
      action: 'Lever la veille',
      description: '{{name}} : le bandeau de veille disparaîtra de l’application.',
      success: 'La veille est levée',
    },
    startCrisis: {
      action: 'Activer la cellule de crise',
      description:
        '{{name}} : l’application affichera un bandeau rouge, et chaque événement de gravité 2 et plus sera envoyé aux habitants.',
      success: 'La cellule de crise est activée',
    },
    lowerCrisis: {
      action: 'Passer en veille',
      description:
        '{{name}} : le bandeau rouge laissera place à un bandeau de veille, et les agents ne pourront plus publier.',
      success: 'La cellule de crise est en veille',
    },
    endCrisis: {
      action: 'Mettre fin à la crise',
      description:
        '{{name}} : le bandeau rouge disparaîtra de l’application, et les agents ne pourront plus publier.',
      success: 'La crise est terminée',
    },
    startExercise: {
      action: 'Lancer un exercice',
      description:
        '{{name}} : l’équipe agira comme en crise. Les habitants recevront les événements avec la mention « Exercice », jamais en urgence.',
      success: 'L’exercice a commencé',
    },
    endExercise: {
      action: 'Terminer l’exercice',
      description:
        '{{name}} : les événements de l’exercice et les lieux d’accueil ouverts pour lui seront fermés.',
      success: 'L’exercice est terminé',
    },
    replaceExercise: {
      action: 'Déclarer une crise réelle',
      description:
        '{{name}} : l’exercice s’arrêtera, et tout ce que vous publierez ensuite sera réel.',
      success: 'La cellule de crise est activée',
    },
    changedMeanwhile:
      'Quelqu’un vient de changer le niveau de crise. Fermez cette fenêtre pour voir la situation.',
    openEvents_one: '{{count}} événement est encore en cours',
    openEvents_other: '{{count}} événements sont encore en cours',
    openEventsHint:
      'Cochez ceux qui sont terminés. Les autres resteront affichés avec leur consigne.',
    exerciseEventsClose_one: '{{count}} événement d’exercice sera terminé',
    exerciseEventsClose_other: '{{count}} événements d’exercice seront terminés',
    noNotification: 'Ce changement n’envoie aucune notification.',
    notificationCount_one: '{{count}} notification sera envoyée',
    notificationCount_other: '{{count}} notifications seront envoyées',
  },
};
