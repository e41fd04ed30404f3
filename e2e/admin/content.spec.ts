import { getDemoFilePath } from '../../dev/demo/content';
import { BERRE } from '../../dev/demo/municipalities';
import { createOpenShelter, fetchSnapshot, publishEvent } from '../../dev/demo/staffActions';
import type { BackOffice } from './support/BackOffice';
import { expect, test } from './support/fixtures';
import { createContact, SHELTER } from '../support/testData';

test.describe('contacts', () => {
  async function submitContact(
    backOffice: BackOffice,
    type: string,
    fields: Record<string, string>,
  ) {
    await backOffice.clickButton('Ajouter un contact');
    await backOffice.getField('Type').selectOption(type);
    await backOffice.fillFields({ 'Libellé (français)': 'Mairie', ...fields });
    await backOffice.clickButton('Enregistrer');
  }

  for (const [type, label, typedValue, expectedValue] of [
    ['phone', 'Numéro', '+33 (0)4.65.71.10.00', '04 65 71 10 00'],
    ['instagram', 'Profil', 'https://www.instagram.com/ville/', '@ville'],
  ]) {
    test(`"${typedValue}" is saved as "${expectedValue}"`, async ({ openBackOffice }) => {
      const backOffice = await openBackOffice('contacts');

      await submitContact(backOffice, type, { [label]: typedValue });

      await expect(backOffice.getListItems('Contacts')).toContainText([expectedValue]);
    });
  }

  test('a link that is not http(s) is refused at the field', async ({ openBackOffice }) => {
    const backOffice = await openBackOffice('contacts');

    await submitContact(backOffice, 'website', { 'Adresse du site': 'javascript:alert(1)' });

    await expect(backOffice.getField('Adresse du site')).toHaveAccessibleDescription(
      /pas l’adresse d’un site/,
    );
  });

  test('a contact is deleted after a confirmation', async ({ staff, openBackOffice }) => {
    await createContact(staff, 'Accueil');
    const backOffice = await openBackOffice('contacts');

    await backOffice.clickButton('Supprimer Accueil');
    await backOffice.submitDialog('Supprimer');

    await expect(backOffice.getByText('Aucun contact')).toBeVisible();
  });
});

test.describe('info items', () => {
  let backOffice: BackOffice;

  test.beforeEach(async ({ openBackOffice }) => {
    backOffice = await openBackOffice('info');
    await backOffice.clickButton('Ajouter une info');
    await backOffice.fillFields({ 'Titre (français)': 'Zones inondables' });
  });

  test('a notice is listed with its text', async () => {
    await backOffice.fillFields({ 'Texte (français)': 'Le plan est en mairie.' });

    await backOffice.submitDialog('Enregistrer');

    await expect(backOffice.getListItems('Infos')).toHaveText([
      /Zones inondables.*Avis.*Le plan est en mairie/,
    ]);
  });

  test('an image needs a description', async () => {
    await backOffice.selectSegment('Image');
    await backOffice.chooseFile(getDemoFilePath('flood-zones.png'));

    await backOffice.clickButton('Enregistrer');

    await expect(backOffice.getField('Description (français)')).toHaveAccessibleDescription(
      'Ce champ est obligatoire.',
    );
  });

  test('a file that only has a PDF’s name is refused', async () => {
    await backOffice.selectSegment('Document PDF');
    await backOffice.chooseFile({
      name: 'dicrim.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('<html></html>'),
    });

    await backOffice.clickButton('Enregistrer');

    await expect(backOffice.getByRole('alert')).toContainText('n’a pas le format attendu');
  });

  test('renaming a document keeps its file', async () => {
    await backOffice.selectSegment('Document PDF');
    await backOffice.chooseFile(getDemoFilePath('risk-document.pdf'));
    await backOffice.submitDialog('Enregistrer');
    const fileUrl = await backOffice
      .getByRole('link', 'Ouvrir Zones inondables')
      .getAttribute('href');

    await backOffice.clickButton('Modifier Zones inondables');
    await backOffice.fillFields({ 'Titre (français)': 'DICRIM' });
    await backOffice.submitDialog('Enregistrer');

    await expect(backOffice.getByRole('link', 'Ouvrir DICRIM')).toHaveAttribute('href', fileUrl);
  });
});

test.describe('shelters', () => {
  test('an editor adds a shelter, which starts closed', async ({ openBackOffice }) => {
    const backOffice = await openBackOffice('shelters');

    await backOffice.clickButton('Ajouter un lieu');
    await backOffice.fillFields({ Nom: SHELTER.name, Adresse: SHELTER.address });
    await backOffice.getByRole('checkbox').check();
    await backOffice.clickButton('Centre de la commune');
    await backOffice.submitDialog('Enregistrer');

    await expect(backOffice.getListItems('Lieux d’accueil')).toHaveText([
      /Gymnase des Salins.*Accessible/,
    ]);
    await expect(backOffice.getByRole('radio', 'Fermé')).toBeChecked();
  });

  test('an agent changes a shelter’s status and nothing else', async ({
    staff,
    openBackOffice,
  }) => {
    await createOpenShelter(staff, BERRE.id, SHELTER);
    const agent = await openBackOffice('shelters', { identifier: 'agent.berre' });

    await agent.selectSegment('Complet');

    await expect(agent.getByRole('radio', 'Complet')).toBeChecked();
    expect((await fetchSnapshot(staff, BERRE.id)).shelters).toMatchObject([{ status: 'full' }]);
    await expect(agent.getByRole('button', /Ajouter|Modifier|Supprimer/)).toHaveCount(0);
  });

  test('a shelter inside an event’s zone is flagged', async ({ staff, openBackOffice }) => {
    await createOpenShelter(staff, BERRE.id, { ...SHELTER, ...BERRE.position });
    await publishEvent(staff, BERRE);

    const backOffice = await openBackOffice('shelters');

    await expect(backOffice.getByText('Dans la zone d’un événement')).toBeVisible();
  });
});
