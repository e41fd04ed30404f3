import territory from '../../content/municipalities.geo.json';
import { createDemoContent } from '../../dev/demo/content';
import { BERRE, SALON } from '../../dev/demo/municipalities';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getButton, getHeading, openTab } from './residentActions';

const IN_BERRE = { systemLanguage: 'en', municipalityId: BERRE.id };

async function chooseMunicipality(phone: Phone, name: string) {
  await getButton(phone, 'change municipality').click();
  await phone.page.getByRole('textbox').fill(name);
  await getButton(phone, new RegExp(`^${name.replace("'", '.')}(, Chosen)?$`)).click();
}

async function changeLanguage(phone: Phone, language: string) {
  await getButton(phone, /Réglages|Settings/).click();
  await getButton(phone, /^Langu/).click();
  await phone.page.getByRole('radio', { name: language }).click();
  await getButton(phone, /^(Retour|Back)$/).click();
}

test('a theme lists the municipality’s risks, and a risk opens its reflex sheet', async ({
  openPhone,
}) => {
  const phone = await openPhone(IN_BERRE);

  await getButton(phone, /^Technological, \d+ risks/).click();
  await expect(phone.page.getByText(/\d+ risks in Berre/)).toBeVisible();
  await getButton(phone, 'Industrial accident').click();
  await openTab(phone, 'During');

  await expect(getHeading(phone, 'Reflex sheet')).toBeVisible();
  await expect(phone.page.getByRole('listitem').first()).toContainText('building');
});

test('a phone contact opens the dialler with its number', async ({ staff, openPhone }) => {
  await createDemoContent(staff, BERRE.id);
  const phone = await openPhone(IN_BERRE);

  await openTab(phone, 'Contacts');
  await getButton(phone, '04 65 71 10 00').click();

  expect(await phone.getOpenedUrls()).toEqual(['tel:+33465711000']);
});

test('switching to English translates Home, the theme labels and the articles', async ({
  openPhone,
}) => {
  const phone = await openPhone({ municipalityId: BERRE.id });
  await getHeading(phone, 'Les risques ici').waitFor();

  await changeLanguage(phone, 'English');

  await expect(getHeading(phone, 'Risks here')).toBeVisible();
  await getButton(phone, 'Natural').click();
  await getButton(phone, /^Flood/).click();
  await expect(phone.page.getByText('In a Mediterranean climate')).toBeVisible();
});

test('the image viewer zooms in with its button', async ({ staff, openPhone }) => {
  await createDemoContent(staff, BERRE.id);
  const phone = await openPhone(IN_BERRE);
  await openTab(phone, 'Info');
  await getButton(phone, 'Flood zones').click();
  const image = phone.page.getByRole('img', { name: 'Fictional map' }).first();
  const initialWidth = (await image.boundingBox()).width;

  await getButton(phone, 'Zoom in').click();

  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2 * initialWidth);
});

test.describe('offline after one sync', () => {
  let phone: Phone;

  async function restartOffline() {
    await phone.setAppState('background');
    await phone.terminateApp();
    await phone.setOnline(false);
    await phone.launchApp();
  }

  test.beforeEach(async ({ server, staff, openPhone }) => {
    await createDemoContent(staff, BERRE.id);
    await createDemoContent(staff, SALON.id);
    const { data } = await staff.GET('/municipalities/{id}/content', {
      params: { path: { id: SALON.id } },
    });
    phone = await openPhone(IN_BERRE);
    // Other municipalities' article images are the last step of a sync.
    const imageUrl = server.url + data.articles[0].imageUrls[0];
    await expect
      .poll(() =>
        phone.page.evaluate(url => window.phone.platform.files.getCachedUri(url), imageUrl),
      )
      .not.toBeNull();
  });

  test('every municipality has its own risks', async () => {
    await restartOffline();

    for (const { properties } of territory.features) {
      await chooseMunicipality(phone, properties.nom);
      await expect(getButton(phone, /^Natural, \d+ risks/)).toBeVisible();
    }
  });

  test('an article that was never opened has its image in both languages', async () => {
    await restartOffline();
    await chooseMunicipality(phone, 'Salon-de-Provence');

    for (const [language, caption] of [
      ['Français', 'Zones inondables'],
      ['English', 'Flood zones'],
    ]) {
      await changeLanguage(phone, language);
      await phone.openDeepLink(`vigie://municipalities/${SALON.id}/articles/flood`);
      await expect(getButton(phone, caption).locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
      await getButton(phone, /^(Retour|Back)$/).click();
    }
  });

  test('Info says when it was last updated', async () => {
    await restartOffline();

    await openTab(phone, 'Info');

    await expect(phone.page.getByText('Siren test (demo)')).toBeVisible();
    await expect(phone.page.getByText(/^Last updated .*\d\d:\d\d/)).toBeVisible();
  });

  test('the risk document opens again once it has been opened', async () => {
    await openTab(phone, 'Info');
    await getButton(phone, 'Open the document').click();
    await phone.page.getByTestId('pdf').waitFor();
    await getButton(phone, /^Close$/).click();
    await restartOffline();

    await openTab(phone, 'Info');
    await getButton(phone, 'Open the document').click();

    await expect(phone.page.getByTestId('pdf')).toBeVisible();
  });
});
