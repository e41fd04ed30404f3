export const info = {
  documentKind: 'Document communal (DICRIM)',
  openDocument: 'Ouvrir le document',
  openInBrowser: 'Ouvrir dans le navigateur',
  images: 'Images',
  enlargeImage: 'agrandir l’image',
  notices: 'Avis de la mairie',
  empty: {
    title: 'Aucune information',
    message:
      'Les documents et les avis de la mairie apparaîtront ici. Les fiches réflexes sont sur l’accueil.',
  },
  downloading: 'Téléchargement… Le fichier restera disponible hors ligne.',
  downloadFailed: 'Une connexion est nécessaire à la première ouverture.',
  documentUnavailable: 'Document indisponible',
  imageUnavailable: 'Image indisponible',
  unreadable: {
    title: 'Document illisible',
    message: 'Vigie ne parvient pas à afficher ce fichier.',
  },
};
