import { screen } from '@testing-library/react-native';
import { SALON } from '../dev/demo/municipalities';
import { applyChange, renderApp } from '../dev/testing/renderApp';
import { getHeading, pressButton, pressControl } from '../dev/testing/screenActions';

jest.useFakeTimers();

describe('a deep link', () => {
  it('opens its screen above Home on a cold start', async () => {
    await renderApp({ initialUrl: `vigie://municipalities/${SALON.id}` });
    expect(getHeading('Salon-de-Provence')).toBeOnTheScreen();

    await pressButton('Back');

    expect(getHeading('Risks here')).toBeOnTheScreen();
  });

  it('opens a tab from another screen', async () => {
    const phone = await renderApp({ initialUrl: 'vigie://settings' });

    await applyChange(() => phone.platform.links.emitUrl('vigie://contacts'));

    expect(screen.getByRole('tab', { name: 'Contacts' })).toBeSelected();
  });

  it('waits for the end of onboarding', async () => {
    await renderApp({ isOnboarded: false, initialUrl: 'vigie://kit' });

    await pressButton('Choose municipality manually', 'Rognac');

    expect(getHeading('My emergency kit')).toBeOnTheScreen();
  });

  it.each(['vigie://unknown', 'vigie://municipalities/%E0%A4%A', 'https://mairie.example/kit'])(
    'is ignored for %s',
    async initialUrl => {
      await renderApp({ initialUrl });

      expect(getHeading('Risks here')).toBeOnTheScreen();
    },
  );

  it('explains a municipality outside the territory', async () => {
    await renderApp({ initialUrl: 'vigie://municipalities/75056' });

    expect(screen.getByText('Vigie does not cover this municipality.')).toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  let consoleError;
  let phone;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    phone = await renderApp();
    phone.platform.MapView = () => {
      throw new Error('MapView failed to render.');
    };
    await pressControl('tab', 'Map');
  });

  afterEach(() => consoleError.mockRestore());

  it('still offers 112', async () => {
    expect(getHeading('Vigie ran into a problem')).toBeOnTheScreen();

    await pressButton(/Call 112/);

    expect(phone.platform.device.state.openedUrls).toEqual(['tel:112']);
  });

  it('returns to Home on request', async () => {
    await pressButton('Back to Home');

    expect(getHeading('Risks here')).toBeOnTheScreen();
  });
});
