import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

async function openPrivacy() {
  const phone = await renderApp();
  await pressButton('Settings', 'Privacy');
  return phone;
}

it('credits the publishers of the data', async () => {
  await openPrivacy();

  for (const text of [/IGN/, /Géorisques/, /Météo-France/, /Licence Ouverte/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('erases nothing when the confirmation is cancelled', async () => {
  const { server } = await openPrivacy();

  await pressButton('Erase my data', 'Cancel');

  expect(server.registrations.size).toBe(1);
});

it('erases the registration and returns to onboarding', async () => {
  const { server } = await openPrivacy();

  await pressButton('Erase my data', 'Erase everything');

  expect(server.registrations.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Allow while using' })).toBeOnTheScreen();
});

it('says when the server could not confirm the erasure', async () => {
  const { server } = await openPrivacy();
  server.isReachable = false;

  await pressButton('Erase my data', 'Erase everything');

  expect(screen.getByText(/could not confirm the erasure/)).toBeOnTheScreen();
});
