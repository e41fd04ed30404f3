export const notifications = {
  channels: { quiet: 'Informations', normal: 'Alertes', urgent: 'Alertes urgentes' },
  groupTitle: 'Plusieurs messages de Vigie',
  dismiss: 'Fermer ce message',
  more_one: '{{count}} autre message',
  more_other: '{{count}} autres messages',
};
