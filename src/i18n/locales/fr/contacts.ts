export const contacts = {
  allEmergencies: 'Toutes les urgences',
  free: 'Gratuit, jour et nuit',
  action: { tel: 'Appeler le {{number}}', sms: 'Envoyer un SMS au {{number}}' },
  service: { fire: 'Pompiers', medical: 'SAMU', police: 'Police', text: 'Par SMS' },
  serviceDescription: {
    fire: 'pompiers',
    medical: 'SAMU, urgence médicale',
    police: 'police ou gendarmerie',
    text: 'si vous ne pouvez pas entendre ou parler',
  },
  yourTownHall: 'Votre mairie',
  townHall: 'La mairie',
  empty: 'La mairie n’a pas encore publié ses coordonnées.',
  openFailed: 'Aucune application de cet appareil ne peut ouvrir ce contact.',
};
