export const eventsMessages = {
  events: {
    description: 'Ce qui se passe dans la commune, et ce que les habitants doivent faire.',
    publish: 'Publier un événement',
    publishDescription:
      '{{name}} : vous verrez la notification avant tout envoi. L’anglais est facultatif.',
    published: 'L’événement est publié',
    category: 'Catégorie',
    severity: 'Gravité',
    instruction: 'Consigne',
    noInstruction: 'Aucune consigne',
    article: 'Fiche réflexe liée',
    noArticle: 'Aucune fiche',
    radius: 'Rayon de la zone, en mètres',
    radiusHint: 'Facultatif. Chacun saura s’il est dans la zone.',
    invalidRadius: 'Saisissez un nombre entier de mètres, de 1 à {{max}}.',
    zone: 'zone de {{distance}}',
    message: 'Message',
    updatedAt: 'Mis à jour {{time}}',
    ended: 'Terminé',
    exerciseNotice: 'Exercice : cet événement sera présenté partout comme fictif.',
    exerciseStarted: {
      message:
        'Un exercice vient de commencer. Pour publier un événement réel, il faut d’abord y mettre fin.',
      action: 'Continuer comme exercice',
    },
    exerciseEnded: {
      message:
        'L’exercice vient de se terminer. Ce brouillon ne peut plus être publié comme exercice.',
      action: 'Continuer comme événement réel',
    },
    status: { open: 'En cours', closed: 'Terminés' },
    empty: {
      open: {
        title: 'Aucun événement en cours',
        description: 'Un événement publié apparaît ici, avec ses mises à jour.',
      },
      closed: {
        title: 'Aucun événement terminé',
        description: 'Les événements terminés sont conservés ici.',
      },
    },
    history: { title: 'Suivi', published: 'Publication', closed: 'Fin de l’événement' },
    update: {
      action: 'Mettre à jour',
      title: 'Mettre à jour l’événement',
      success: 'La mise à jour est publiée',
    },
    reword: {
      action: 'Corriger le texte',
      title: 'Corriger le texte',
      description: 'Une correction n’envoie aucune notification.',
      success: 'Le texte est corrigé',
    },
    close: {
      action: 'Terminer',
      title: 'Terminer l’événement',
      hint: 'Facultatif : dites ce qui est de nouveau possible.',
      success: 'L’événement est terminé',
    },
  },
  preview: {
    open: 'Voir l’aperçu',
    deviceCount_one: '{{count, number}} appareil',
    deviceCount_other: '{{count, number}} appareils',
    channel: {
      quiet: 'Notification discrète',
      normal: 'Notification normale',
      urgent: 'Notification urgente',
    },
    publish: {
      notifying: {
        title_one: 'Alerter {{count, number}} appareil ?',
        title_other: 'Alerter {{count, number}} appareils ?',
        description: 'Voici ce que recevront les habitants.',
        confirm: 'Publier et alerter',
      },
      silent: {
        title: 'Publier sans notification ?',
        description: 'Les habitants ne le verront qu’en ouvrant l’application.',
        confirm: 'Publier',
      },
    },
    close: {
      notifying: {
        title: 'Annoncer la fin de l’alerte ?',
        description: 'Seuls les appareils qui ont affiché l’alerte afficheront ce message.',
        confirm: 'Terminer et prévenir',
      },
      silent: {
        title: 'Terminer sans notification ?',
        description: 'Un événement terminé ne peut pas être rouvert.',
        confirm: 'Terminer',
      },
    },
    replay: {
      title: 'Votre premier envoi a abouti',
      event:
        'L’événement est publié, sans les changements que vous auriez faits depuis. Mettez-le à jour dans la page Événements, ou gardez votre saisie pour en publier un second.',
      eventUpdate:
        'La mise à jour est publiée, sans les changements que vous auriez faits depuis. Gardez votre saisie pour en publier une seconde.',
      warning:
        'La vigilance a été publiée, sans les changements que vous auriez faits depuis. Modifiez-la dans la liste, ou gardez votre saisie pour en publier une seconde.',
      keepDraft: 'Garder ma saisie',
    },
    silentReason: {
      event:
        'Un événement mineur n’est jamais notifié. Hors crise, seuls les événements météo et technologiques le sont.',
      eventUpdate:
        'Une mise à jour ne notifie que si la gravité augmente ou si la consigne change, pour un événement qui donne lieu à une alerte.',
      eventClosing: 'Aucune alerte n’est en cours pour cet événement.',
      warning:
        'Une vigilance est notifiée à partir du jaune : à sa publication, puis quand son niveau monte.',
    },
    unmapped:
      'Sans vigilance ni crise en cours, cet événement figurera sur l’accueil de l’application, mais pas sur sa carte.',
  },
};
