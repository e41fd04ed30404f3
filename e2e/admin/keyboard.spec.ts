import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createContact } from '../support/testData';

const MAX_TAB_COUNT = 60;

async function pressTabUntilFocused(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate(element => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} did not get the focus within ${MAX_TAB_COUNT} presses of Tab.`);
}

async function activateControl(target: Locator) {
  await pressTabUntilFocused(target);
  await target.page().keyboard.press('Enter');
}

async function typeText(target: Locator, text: string) {
  await pressTabUntilFocused(target);
  await target.page().keyboard.type(text);
}

test('a crisis is declared and an event published with the keyboard alone', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice();
  const { keyboard } = backOffice.page;
  const crisisButton = backOffice.getByRole('button', 'Activer la cellule de crise');
  await activateControl(crisisButton);
  await expect(backOffice.dialog).toBeVisible();
  await activateControl(crisisButton);

  await activateControl(backOffice.getByRole('link', 'Événements'));
  await expect(backOffice.getByRole('heading', 'Événements')).toBeVisible();
  await activateControl(backOffice.getByRole('button', 'Publier un événement'));
  await pressTabUntilFocused(backOffice.getByRole('radio', 'Modéré'));
  await keyboard.press('ArrowRight');
  await expect(backOffice.getByRole('radio', 'Grave')).toBeFocused();
  await keyboard.press('Space');
  await typeText(backOffice.getField('Titre (français)'), 'Route inondée');
  await typeText(backOffice.getField('Description (français)'), 'Faites demi-tour.');
  await typeText(backOffice.getField('Latitude'), '43.487');
  await typeText(backOffice.getField('Longitude'), '5.176');
  await keyboard.press('Enter');
  await activateControl(backOffice.getByRole('button', 'Publier et alerter'));

  await expect(backOffice.getByRole('article', 'Route inondée')).toContainText('Grave');
});

test('an item keeps the focus while it is moved down a list', async ({ staff, openBackOffice }) => {
  for (const label of ['Accueil', 'Police', 'Voirie']) {
    await createContact(staff, label);
  }
  const backOffice = await openBackOffice('contacts');
  const moveDownButton = backOffice.getByRole('button', 'Descendre Accueil');

  await activateControl(moveDownButton);

  await expect(backOffice.getListItems('Contacts')).toHaveText([/Police/, /Accueil/, /Voirie/]);
  await expect(moveDownButton).toBeFocused();
});

test('closing a dialog returns the focus to the button that opened it', async ({
  openBackOffice,
}) => {
  const backOffice = await openBackOffice('team');
  const editButton = backOffice.getByRole('button', 'Modifier agent.berre');
  await activateControl(editButton);
  await expect(backOffice.getField('E-mail (facultatif)')).toBeFocused();

  await backOffice.page.keyboard.press('Escape');

  await expect(editButton).toBeFocused();
});

test('the first Tab offers to skip the navigation', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.waitUntilLoaded();

  await backOffice.page.keyboard.press('Tab');
  await backOffice.page.keyboard.press('Enter');

  await expect(backOffice.getByRole('main')).toBeFocused();
});
