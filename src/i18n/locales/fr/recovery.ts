export const recovery = {
  title: 'Vigie a rencontré un problème',
  message:
    'Vos réglages et vos signalements sont conservés. En attendant, écoutez la radio et suivez les consignes des autorités.',
  restart: 'Revenir à l’accueil',
};
