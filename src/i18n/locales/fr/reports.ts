export const reports = {
  emergencyNotice: 'Un signalement n’alerte pas les secours.',
  form: {
    title: 'Signaler',
    submit: 'Envoyer',
    saveFailed:
      'Le signalement n’a pu être ni envoyé ni enregistré. Libérez de l’espace sur le téléphone, puis réessayez.',
    tooLong_one: 'Retirez {{count}} caractère.',
    tooLong_other: 'Retirez {{count}} caractères.',
  },
  draft: {
    title: 'Garder le brouillon ?',
    message: 'Il reste sur ce téléphone, et vous pourrez le reprendre plus tard.',
    keep: 'Garder pour plus tard',
    discard: 'Supprimer le brouillon',
    restored: 'Votre brouillon a été conservé.',
    unsent: 'Un brouillon n’a pas été envoyé',
    resume: 'Touchez pour le reprendre.',
  },
  theme: {
    title: 'Que voyez-vous ?',
    required: 'Choisissez un thème pour continuer.',
    examples: {
      natural: 'Inondation, feu, éboulement',
      technological: 'Fumée, odeur, fuite',
      health: 'Eau ou air pollué',
      other: 'Coupure, route bloquée',
    },
  },
  pin: {
    label: 'Repère',
    mapLabel: 'Carte pour placer le repère',
    usePosition: 'Utiliser ma position',
    required: 'Touchez la carte pour placer le repère.',
    failure: {
      permissionDenied: 'Vigie n’a pas accès à votre position. Placez le repère vous-même.',
      servicesDisabled: 'La localisation du téléphone est désactivée. Placez le repère vous-même.',
      unavailable: 'Position introuvable. Placez le repère vous-même.',
    },
  },
  location: {
    title: 'Où est-ce ?',
    hint: 'Touchez la carte, ou maintenez le repère pour le déplacer.',
    approximateHint: 'Votre position est approximative : vérifiez le repère.',
    missing: 'Aucun lieu choisi',
    outside: 'Hors de la zone couverte',
    open: 'Les signalements sont ouverts',
    unverified: 'L’ouverture des signalements sera vérifiée à l’envoi.',
  },
  landmark: {
    open: 'Indiquer le lieu sans la carte',
    title: 'Décrivez le lieu',
    message:
      'Votre description est ajoutée à la note. Sans repère, le signalement est placé au centre de la commune.',
    label: 'Rue ou point de repère',
    required: 'Indiquez une rue ou un point de repère.',
    confirm: 'Utiliser ce lieu',
    noteLine: 'Lieu (repère approximatif) : {{landmark}}',
  },
  details: {
    title: 'Des précisions ?',
    optional: '(facultative)',
    note: 'Note',
    notePlaceholder: 'Ce que vous voyez',
    publicNotice:
      'Une fois accepté, votre signalement est public, photo et note comprises. Évitez les noms et les visages.',
  },
  photo: {
    label: 'Photo',
    description: 'Photo du signalement',
    camera: 'Appareil photo',
    gallery: 'Galerie',
    enlarge: 'Agrandir la photo',
    remove: 'Retirer la photo',
    loadFailed: 'Photo indisponible',
    failure: {
      permissionDenied:
        'Vigie n’a pas accès à l’appareil photo ou aux photos. Vous pouvez envoyer sans photo.',
      cameraUnavailable:
        'Aucun appareil photo n’est disponible. Choisissez une image dans la galerie.',
      failed: 'Cette photo n’a pas pu être ajoutée. Réessayez, ou envoyez sans photo.',
    },
  },
  confirmation: {
    title: {
      sending: 'Envoi en cours…',
      sent: 'Envoyé — en attente de validation',
      queued: 'Enregistré — pas encore envoyé',
      failed: 'Signalement non envoyé',
    },
    sending: 'Votre signalement est enregistré sur ce téléphone. Vous pouvez quitter cet écran.',
    sent: 'Merci. La mairie vérifie chaque signalement avant de le publier.',
    openList: 'Voir mes signalements',
    done: 'Terminé',
  },
  status: {
    queued: 'En file d’attente',
    sending: 'Envoi en cours',
    failed: 'Non envoyé',
  },
  queue: {
    offline: 'Pas de réseau. Votre signalement partira dès son retour.',
    unreachable: 'Le serveur ne répond pas. Vigie réessaie automatiquement.',
    rateLimited:
      'Trop de signalements en une heure. Patientez {{time}} : celui-ci partira automatiquement.',
    sendWithoutPhoto: 'Envoyer sans la photo',
  },
  failure: {
    reportingDisabled: 'Les signalements ne sont pas ouverts dans cette commune.',
    outsideCoveredArea: 'Ce lieu n’est dans aucune des communes couvertes.',
    invalidPhoto: 'Le serveur a refusé la photo.',
    refused: 'Le serveur a refusé l’envoi. Si cela se répète, appelez la mairie.',
  },
  list: {
    title: 'Mes signalements',
    emptyTitle: 'Aucun signalement',
    emptyMessage: 'Témoin d’un événement ? Signalez-le depuis la carte, la mairie le vérifie.',
    openMap: 'Ouvrir la carte',
    reason: 'Motif :',
    deleteReport: 'Supprimer le signalement',
    deleteTitle: 'Supprimer ce signalement ?',
    deleteMessage: 'Sa note et sa photo seront effacées, et la mairie ne le traitera pas.',
    delete: 'Supprimer',
    deletionRefused: 'Non supprimé : la mairie l’avait déjà traité.',
  },
  detail: {
    title: 'Signalement',
    unofficialTitle: 'Ce n’est pas une alerte officielle',
    unofficialMessage:
      'Un témoin l’a signalé et la mairie l’a accepté. La situation a pu changer depuis.',
    seen: 'Vu {{time}}',
    mapLabel: 'Carte du lieu signalé',
    missingTitle: 'Ce signalement n’est plus affiché',
    missingMessage: 'Il est trop ancien, ou la mairie l’a retiré.',
  },
};
