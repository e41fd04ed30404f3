export const preparedness = {
  title: 'Se préparer',
  kit: {
    title: 'Mon kit d’urgence',
    progress_one: '{{count}} élément prêt sur {{total}}',
    progress_other: '{{count}} éléments prêts sur {{total}}',
    complete: 'Votre kit est prêt',
    introduction: 'De quoi tenir 72 heures sans aide, dans un sac facile à emporter.',
    reminder: 'Une fois par an, vérifiez les dates de péremption et les piles.',
    items: {
      water: { title: 'Eau potable', hint: 'En bouteilles, pour tout le foyer' },
      food: { title: 'Nourriture', hint: 'Qui se conserve, sans cuisson' },
      medicines: { title: 'Médicaments', hint: 'Vos traitements en cours' },
      firstAid: { title: 'Trousse de secours', hint: 'Pansements, désinfectant' },
      radio: { title: 'Radio à piles', hint: 'Pour suivre les consignes' },
      torch: { title: 'Lampe de poche', hint: 'Plus sûre qu’une bougie' },
      batteries: { title: 'Piles de rechange', hint: 'Pour la radio et la lampe' },
      charger: { title: 'Chargeur', hint: 'Avec une batterie externe' },
      clothes: { title: 'Vêtements chauds', hint: 'Et une couverture' },
      documents: { title: 'Copies des papiers', hint: 'Dans une pochette étanche' },
      keys: { title: 'Double des clés', hint: 'Logement et voiture' },
      cash: { title: 'Argent liquide', hint: 'En petites coupures' },
    },
  },
  sirens: {
    title: 'Reconnaître la sirène',
    subtitle: 'Le signal national d’alerte',
    actionsTitle: 'Si vous l’entendez',
    actions: {
      shelter: 'Entrez dans le bâtiment le plus proche.',
      radio: 'Écoutez la radio, « ici » ou franceinfo, et suivez les consignes.',
      school: 'Laissez vos enfants à l’école : ils y sont à l’abri.',
      phone: 'Ne téléphonez qu’en cas d’urgence vitale.',
    },
    otherSignals: 'Les autres signaux',
    signals: {
      alert: {
        title: 'Signal d’alerte',
        pattern: '3 fois 1 min 41 s, à 5 s d’intervalle',
        meaning: 'Un son qui monte et qui descend. Il annonce un danger, sans dire lequel.',
      },
      allClear: {
        title: 'Fin d’alerte',
        pattern: 'Son continu de 30 s',
        meaning: 'Le danger est écarté. Continuez à suivre les consignes des autorités.',
      },
      test: {
        title: 'Essai mensuel',
        pattern: 'Une seule fois 1 min 41 s',
        meaning: 'En général le premier mercredi du mois. Vous n’avez rien à faire.',
      },
      dam: {
        title: 'Rupture de barrage',
        pattern: '2 s de son, 3 s de silence, au moins 2 min',
        meaning:
          'Une corne de brume, juste en aval d’un barrage. Gagnez aussitôt le point haut le plus proche. Son essai ne dure que 12 s.',
      },
    },
    frAlert: {
      title: 'FR-Alert',
      message:
        'L’État peut aussi faire sonner les téléphones d’une zone en danger, sans application. Vigie ne remplace ni les sirènes ni FR-Alert.',
    },
  },
  coordinates: {
    title: 'Mes coordonnées GPS',
    subtitle: 'À lire aux secours',
    introduction: 'Lisez-les aux secours, chiffre par chiffre. Elles s’affichent même sans réseau.',
    locating: 'Recherche de votre position…',
    lastKnown: 'Dernière position connue',
    north: 'Latitude nord',
    south: 'Latitude sud',
    east: 'Longitude est',
    west: 'Longitude ouest',
    accuracy: 'Précision : environ {{distance}}',
    share: 'Partager ma position',
    refresh: 'Actualiser',
    approximate: {
      title: 'Position approximative',
      message: 'Elle peut être fausse de plusieurs kilomètres. Autorisez la position exacte.',
    },
    failure: {
      permissionDenied: {
        title: 'Localisation désactivée',
        message: 'Autorisez Vigie à vous localiser pour afficher vos coordonnées.',
        fix: 'Activer la localisation',
      },
      servicesDisabled: {
        title: 'Le GPS du téléphone est coupé',
        message: 'Activez la localisation dans les réglages du téléphone.',
        fix: 'Ouvrir les réglages',
      },
      unavailable: {
        title: 'Position introuvable',
        message:
          'Réessayez près d’une fenêtre si c’est sans danger, ou décrivez aux secours ce qui vous entoure.',
        fix: 'Réessayer',
      },
    },
  },
};
