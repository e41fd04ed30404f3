export const errorsMessages = {
  errors: {
    network: 'Le serveur ne répond pas. Vérifiez votre connexion, puis réessayez.',
    internalError: 'Le serveur n’a pas pu traiter la demande. Réessayez.',
    serviceUnavailable: 'Le service est momentanément indisponible. Réessayez dans un instant.',
    unauthorized: 'Votre session avait expiré : la demande n’a pas abouti. Réessayez.',
    invalidCredentials: 'Identifiant ou mot de passe incorrect.',
    forbidden: 'Votre rôle ne permet pas cette action.',
    notFound: 'Cet élément n’existe plus.',
    rateLimited: 'Trop de tentatives. Patientez quelques minutes.',
    validationFailed: 'Cette valeur n’est pas acceptée.',
    payloadTooLarge: 'Ce contenu est trop volumineux.',
    versionConflict:
      'Quelqu’un a fait un changement entre-temps. Vérifiez la page, puis réessayez.',
    identifierTaken: 'Cet identifiant est déjà utilisé.',
    invalidToken: 'Ce lien est incomplet, a expiré ou a déjà servi. Demandez-en un nouveau.',
    invalidFile: 'Ce fichier est illisible ou n’a pas le format attendu.',
    invalidBulletin:
      'Ce fichier n’est pas une carte de vigilance ou un bulletin Météo des forêts valide. Rien n’a été modifié.',
    alreadyReviewed: 'Quelqu’un a déjà traité ce signalement.',
    crisisRequired:
      'Un agent ne publie des événements que lorsque la cellule de crise est activée.',
    eventClosed: 'Cet événement est déjà terminé.',
    outsideMunicipality: 'Ce point est hors de la commune.',
    realCrisisActive:
      'Une crise réelle a été déclarée : aucun exercice n’est en cours. Rien n’a été modifié.',
  },
  errorPages: {
    backHome: 'Retour à l’accueil',
    notFound: {
      title: 'Page introuvable',
      description: 'L’adresse est incorrecte, ou l’élément a été supprimé.',
    },
    forbidden: {
      title: 'Accès réservé',
      description: 'Votre compte ne donne pas accès à cette page.',
    },
    crash: {
      title: 'Cette page n’a pas pu s’afficher',
      description:
        'Les alertes déjà publiées restent diffusées. Revenez à l’accueil pour reprendre.',
    },
    noMunicipality: {
      title: 'Aucune commune',
      description: 'Demandez à l’exploitant du serveur d’importer les communes du territoire.',
    },
  },
};
