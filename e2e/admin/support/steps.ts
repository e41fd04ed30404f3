import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { BackOffice } from './BackOffice';

export async function signIn(backOffice: BackOffice, identifier: string, password: string) {
  await backOffice.fillFields({ Identifiant: identifier, 'Mot de passe': password });
  await backOffice.clickButton('Se connecter');
}

/** From the team page. Returns the single-use link. */
export async function inviteAccount(backOffice: BackOffice, identifier: string, role: string) {
  await backOffice.clickButton('Inviter une personne');
  await backOffice.fillFields({ Identifiant: identifier });
  await backOffice.selectSegment(role);
  await backOffice.clickButton('Inviter');
  const link = await backOffice.getField('Lien à transmettre').inputValue();
  await backOffice.submitDialog('Terminé');
  return link;
}

/** From the page that a single-use link opens. */
export async function setPassword(backOffice: BackOffice, password: string) {
  await backOffice.fillFields({ 'Nouveau mot de passe': password });
  await backOffice.clickButton('Enregistrer le mot de passe');
}

/** Opens the event form and fills it with a severity 4 gas leak, without submitting it. */
export async function draftGasLeak(backOffice: BackOffice) {
  await backOffice.clickButton('Publier un événement');
  await backOffice.selectSegment('Technologique');
  await backOffice.selectSegment('Extrême');
  await backOffice.fillFields({
    'Titre (français)': 'Fuite de gaz',
    'Titre (anglais)': 'Gas leak',
    'Description (français)': 'Un nuage irritant se déplace vers le sud.',
  });
  await backOffice.getField('Consigne').selectOption('shelterIndoors');
  await backOffice.clickButton('Centre de la commune');
}

export async function publishWithLostResponse(backOffice: BackOffice, path: string) {
  await backOffice.page.route(path, route => route.fetch().then(() => route.abort()), { times: 1 });
  await backOffice.clickButton('Voir l’aperçu');
  await backOffice.clickButton(/^Publier/);
  await expect(backOffice.getByRole('alert')).toContainText('Le serveur ne répond pas');
}

/** From the empty article form. */
export async function draftArticle(backOffice: BackOffice) {
  await backOffice.selectSegment('Sanitaire');
  await backOffice.fillFields({
    'Titre (français)': 'Algues toxiques',
    'Résumé (français)': 'Elles prolifèrent dans l’étang en été.',
    'Texte (français)': '## Les reconnaître\n\nL’eau devient **verte**.',
    'Pendant (français)': '- Sortez de l’eau.\n\nRincez-vous.',
  });
}

export async function downloadCsv(backOffice: BackOffice) {
  const download = backOffice.page.waitForEvent('download');
  await backOffice.clickButton('Exporter en CSV');
  return readFile(await (await download).path(), 'utf8');
}
