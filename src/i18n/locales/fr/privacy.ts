export const privacy = {
  title: 'Confidentialité',
  summary: {
    title: 'Sans compte ni publicité',
    message: 'Vigie ne connaît ni votre nom, ni votre numéro, ni votre adresse.',
  },
  stored: {
    title: 'Ce qui est conservé',
    position: {
      title: 'Votre position',
      message:
        'Elle sert, sur ce téléphone, à trouver la commune et les distances. Elle n’est ni enregistrée ni envoyée, sauf comme lieu d’un signalement.',
    },
    phone: {
      title: 'Sur ce téléphone',
      message:
        'Vos réglages, vos communes, votre kit, vos signalements et les fiches à lire hors ligne.',
    },
    server: {
      title: 'Sur le serveur',
      message:
        'Un identifiant aléatoire, votre langue, vos communes et les types d’alerte choisis.',
    },
    reports: {
      title: 'Vos signalements',
      message:
        'Leur thème, leur lieu, leur note et leur photo. Une fois acceptés, ils sont publics, sans votre identifiant.',
    },
    map: {
      title: 'La carte',
      message: 'Google Maps fournit le fond de carte, et reçoit donc la zone affichée.',
    },
  },
  credits: {
    title: 'Sources des données',
    boundaries: { title: 'Limites des communes', message: 'IGN, ADMIN EXPRESS' },
    postalCodes: { title: 'Codes postaux', message: 'INSEE et La Poste' },
    risks: { title: 'Risques par commune', message: 'Géorisques' },
    warnings: { title: 'Vigilance et Météo des forêts', message: 'Météo-France' },
    licence: 'Données publiques sous Licence Ouverte.',
  },
  erase: {
    action: 'Effacer mes données',
    title: 'Effacer vos données ?',
    message:
      'Votre inscription, vos réglages et vos signalements non traités seront supprimés. Les signalements déjà traités ne seront plus liés à ce téléphone.',
    consequence:
      'Vigie repartira de zéro, avec un nouvel identifiant. Vous ne recevrez aucune alerte avant de l’avoir reconfigurée.',
    confirm: 'Tout effacer',
    failed:
      'L’effacement n’a pas pu être confirmé par le serveur. Vérifiez votre connexion, puis réessayez.',
  },
};
