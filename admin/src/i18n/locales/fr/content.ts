export const contentMessages = {
  info: {
    description: 'Le document d’information sur les risques, les images et les avis de la commune.',
    add: 'Ajouter une info',
    edit: 'Modifier l’info',
    formDescription: 'Elle apparaît dans l’onglet Infos de l’application en quelques minutes.',
    saved: 'L’info est enregistrée',
    deleteConsequence: 'Cette info disparaîtra de l’application.',
    types: { notice: 'Avis', riskDocument: 'Document PDF', image: 'Image' },
    fileHint: {
      riskDocument: 'Un PDF de 50 Mo au plus, comme le DICRIM.',
      image: 'Une image JPEG ou PNG.',
    },
    fileRequired: 'Choisissez un fichier.',
    currentFile: 'Fichier actuel conservé',
    openFile: 'Ouvrir {{name}}',
    imageDescriptionHint: 'Lue aux personnes qui ne voient pas l’image.',
    empty: {
      title: 'Aucune info publiée',
      description:
        'Commencez par le document d’information communal sur les risques majeurs (DICRIM).',
    },
  },
  contacts: {
    description: 'Les moyens de joindre la commune. L’application y ajoute les numéros d’urgence.',
    add: 'Ajouter un contact',
    edit: 'Modifier le contact',
    formDescription: 'Saisissez-le comme d’habitude : Vigie le met en forme.',
    saved: 'Le contact est enregistré',
    deleteConsequence: 'Ce contact disparaîtra de l’application.',
    label: 'Libellé',
    types: {
      phone: 'Téléphone',
      website: 'Site web',
      facebook: 'Facebook',
      instagram: 'Instagram',
      twitter: 'X (Twitter)',
    },
    value: {
      phone: {
        label: 'Numéro',
        hint: 'Avec des espaces, des points ou +33.',
        invalid: 'Ce numéro de téléphone n’est pas valide.',
      },
      website: {
        label: 'Adresse du site',
        hint: 'Avec ou sans https://.',
        invalid: 'Ce n’est pas l’adresse d’un site web.',
      },
      social: {
        label: 'Profil',
        hint: '@nom ou l’adresse du profil.',
        invalid: 'Ce n’est pas un profil de ce réseau.',
      },
    },
    empty: {
      title: 'Aucun contact',
      description: 'Ajoutez le téléphone de la mairie, puis son site et ses réseaux sociaux.',
    },
  },
  shelters: {
    description: 'Pendant une vigilance ou une crise, l’application propose les lieux ouverts.',
    add: 'Ajouter un lieu',
    edit: 'Modifier le lieu',
    formDescription: 'Un lieu n’est proposé aux habitants que lorsqu’il est ouvert.',
    saved: 'Le lieu est enregistré',
    deleteConsequence: 'Ce lieu ne sera plus proposé aux habitants.',
    name: 'Nom',
    address: 'Adresse',
    wheelchairAccess: 'Accessible en fauteuil roulant',
    accessible: 'Accessible',
    statusOf: 'État : {{name}}',
    statusChanged: '{{name}} : {{status}}',
    insideZone: 'Dans la zone d’un événement : l’application ne le propose pas.',
    empty: {
      title: 'Aucun lieu d’accueil',
      editor:
        'Ajoutez les gymnases et les salles de votre plan de sauvegarde, pour les ouvrir d’un geste le jour venu.',
      agent: 'Demandez à un éditeur d’ajouter les lieux du plan de sauvegarde.',
    },
  },
};
