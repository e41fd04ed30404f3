export const alerts = {
  openReflexSheet: 'Voir la fiche réflexe',
  staleTitle: 'Ces informations ont pu changer',
  missing: {
    title: 'Cette information n’est plus en cours',
    message: 'Elle a pris fin ou a été retirée. L’accueil indique la situation actuelle.',
    action: 'Aller à l’accueil',
  },
  event: {
    status: { open: 'En cours', closed: 'Terminé' },
    instruction: 'À faire maintenant',
    exerciseInstruction: 'Consigne de l’exercice',
    exerciseTitle: 'Ceci est un exercice',
    exerciseMessage: 'Cet événement est fictif : la commune s’entraîne.',
    ended: 'Événement terminé {{time}}',
    endedMessage: 'Sa consigne ne s’applique plus.',
    insideZone: 'Vous êtes dans la zone concernée',
    zone: 'Zone concernée : {{distance}} autour du point',
    distance: 'À {{distance}} de vous',
    location: 'Lieu de l’événement',
    updates: 'Suivi',
    started: 'Début de l’événement.',
    closed: 'Fin de l’événement.',
  },
  warning: {
    upcoming: 'À venir',
    now: 'En ce moment',
    outlook: 'Aujourd’hui et demain',
    today: 'Aujourd’hui',
    tomorrow: 'Demain',
    noData: 'Pas de données',
    meaningTitle: 'Ce que ce niveau signifie',
    meaning: {
      weather: {
        green: 'Pas de vigilance particulière.',
        yellow:
          'Soyez attentif si vous pratiquez une activité sensible à la météo. Des phénomènes localement dangereux sont possibles.',
        orange:
          'Soyez très vigilant : des phénomènes dangereux sont prévus. Tenez-vous informé et suivez les conseils des autorités.',
        red: 'Une vigilance absolue s’impose : des phénomènes dangereux d’intensité exceptionnelle sont prévus. Respectez les consignes des autorités.',
      },
      forestFire: {
        green: 'Le danger est faible, mais un feu reste possible. Restez prudent.',
        yellow: 'La météo peut favoriser un départ de feu. Aucune flamme près de la végétation.',
        orange:
          'La météo favorise nettement le départ et la propagation des feux. Ni flamme ni étincelle près de la végétation.',
        red: 'Un feu peut partir très facilement et se propager très vite. Restez à l’écart des massifs.',
      },
    },
    forestAccess:
      'Ce niveau de danger n’est pas une autorisation d’entrer en forêt. L’accès aux massifs est décidé par la préfecture et la mairie.',
    source: 'Source : {{source}}',
    issued: 'Émis {{time}}',
  },
};
