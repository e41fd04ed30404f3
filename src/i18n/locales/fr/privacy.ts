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
        'Elle sert, sur ce téléphone, à trouver la commune et les distances. Seule la commune est enregistrée et envoyée au serveur, ainsi que le lieu de vos signalements.',
    },
    phone: {
      title: 'Sur ce téléphone',
      message:
        'Vos réglages, vos communes, votre kit, vos signalements et les fiches à lire hors ligne.',
    },
    server: {
      title: 'Sur le serveur',
      message:
        'Un identifiant aléatoire, votre langue, votre commune actuelle et celles que vous suivez, vos types d’alerte, les dates du dernier contact et du dernier test. Aucun historique de vos déplacements.',
    },
    reports: {
      title: 'Vos signalements',
      message:
        'Leur thème, leur lieu, leur heure, leur note et leur photo. Les agents de la commune les lisent, et ceux qui sont acceptés sont publics. Votre identifiant n’est jamais affiché.',
    },
    retention: {
      title: 'Combien de temps',
      message:
        'Par défaut, le serveur supprime un signalement après 12 mois, et votre inscription après 12 mois sans contact.',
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
      'Votre inscription, vos réglages et vos signalements non traités seront supprimés. Les signalements déjà traités sont conservés, mais ne seront plus liés à ce téléphone.',
    consequence:
      'Vigie repartira de zéro, avec un nouvel identifiant. Vous ne recevrez aucune alerte avant de l’avoir reconfigurée.',
    confirm: 'Tout effacer',
    failed:
      'L’effacement n’a pas pu être confirmé par le serveur. Vérifiez votre connexion, puis réessayez.',
  },
};
