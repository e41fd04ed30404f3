import { screen } from '@testing-library/react-native';
import { SALON } from '../../../dev/demo/municipalities';
import { applyChange, renderApp, restartApp } from '../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { KIT_ITEMS } from '../../components/preparedness/kitItems';
import { kitItemToggled } from '../../store/slices/settingsSlice';

jest.useFakeTimers();

function renderCoordinates(options = {}) {
  return renderApp({
    initialUrl: 'vigie://coordinates',
    isOnline: false,
    locationMode: 'foreground',
    position: SALON.position,
    ...options,
  });
}

describe('the kit', () => {
  it('keeps its checked items across a restart', async () => {
    const phone = await renderApp();
    await pressButton(/^My emergency kit/);
    await pressControl('checkbox', /^Drinking water/);

    await restartApp(phone);

    expect(getButton('My emergency kit, 1 of 12 items ready')).toBeOnTheScreen();
  });

  it('says when it is complete', async () => {
    await renderApp({
      initialUrl: 'vigie://kit',
      actions: KIT_ITEMS.map(({ id }) => kitItemToggled(id)),
    });

    expect(getHeading('Your kit is ready')).toBeOnTheScreen();
  });
});

it('describes each siren signal in words', async () => {
  await renderApp({ initialUrl: 'vigie://sirens', isOnline: false });

  expect(screen.getByText('3 times 1 min 41 s, 5 s apart')).toBeOnTheScreen();
  expect(screen.getByText('A steady tone for 30 s')).toBeOnTheScreen();
});

describe('the coordinates', () => {
  it('show offline with the municipality and the accuracy', async () => {
    await renderCoordinates();

    expect(screen.getByText('43.64050°')).toBeOnTheScreen();
    expect(screen.getByText('Salon-de-Provence')).toBeOnTheScreen();
    expect(screen.getByText('Accurate to about 10 m')).toBeOnTheScreen();
  });

  it('are marked as the last known ones until a new position arrives', async () => {
    const { location } = (await renderCoordinates({ initialUrl: null })).platform;
    const result = await location.getCurrentPosition();
    let resolvePosition;
    location.getCurrentPosition = () => new Promise(resolve => (resolvePosition = resolve));
    await pressButton(/^My coordinates/);
    expect(screen.getByText('Last known position')).toBeOnTheScreen();

    await applyChange(() => resolvePosition(result));

    expect(screen.queryByText('Last known position')).toBeNull();
  });

  it('appear once location is turned on', async () => {
    await renderCoordinates({ locationMode: 'off' });

    await pressButton('Turn location on');

    expect(screen.getByText('5.09890°')).toBeOnTheScreen();
  });

  it('carry a warning when the position is approximate', async () => {
    await renderCoordinates({ isLocationApproximate: true });

    expect(screen.getByText('Approximate position')).toBeOnTheScreen();
  });

  it('lead to the system settings when location services are off', async () => {
    const phone = await renderCoordinates({ areLocationServicesEnabled: false });

    await pressButton('Open settings');

    expect(phone.platform.device.state.openedSettingsPages).toEqual(['locationServices']);
  });
});
