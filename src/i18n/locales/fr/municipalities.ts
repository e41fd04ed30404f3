export const municipalities = {
  choose: 'Choisir une commune',
  change: 'changer de commune',
  none: 'Aucune commune',
  source: { gps: 'GPS', manual: 'Choisie', last: 'Dernière commune' },
  outsideArea: 'Vous êtes hors de la zone couverte',
  notCovered: 'Cette commune n’est pas couverte par Vigie.',
  youAreIn: 'Vous êtes {{place}}',
  followPosition: 'Suivre ma position',
  locationOff: 'La localisation sera activée',
  positionUnknown: 'Position inconnue pour le moment',
  prompt: {
    title: 'Où êtes-vous ?',
    message: 'Choisissez une commune pour voir ses alertes, ses risques et ses contacts.',
  },
  search: {
    label: 'Nom ou code postal',
    clear: 'Effacer la recherche',
    emptyTitle: 'Aucune commune trouvée',
    emptyMessage:
      'Vérifiez le nom ou le code postal. Seules les communes couvertes par Vigie sont proposées.',
  },
  followed: {
    title: 'Communes suivies',
    manage: 'Gérer',
    manageLabel: 'Gérer les communes suivies',
    add: 'Suivre une commune',
    remove: 'Ne plus suivre {{name}}',
    empty: 'Aucune commune suivie',
    explanation:
      'Domicile, école, un proche : suivez jusqu’à {{limit}} communes pour recevoir aussi leurs alertes, où que vous soyez.',
    limitReached: 'Vous suivez déjà {{limit}} communes. Retirez-en une pour en ajouter une autre.',
  },
};
