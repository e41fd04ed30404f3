import { fireEvent, screen } from '@testing-library/react-native';
import { BERRE, OUTSIDE_POSITION, SALON } from '../../../dev/demo/municipalities';
import { buildEvent, buildWarning } from '../../../dev/testing/builders';
import { applyChange, renderApp } from '../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { BUNDLED_MUNICIPALITIES } from '../../services/bundledContent';
import { municipalityFollowed } from '../../store/slices/settingsSlice';

jest.useFakeTimers();

const PICKER = /change municipality/;
const VISITING_SALON = {
  municipalityId: BERRE.id,
  locationMode: 'foreground',
  position: SALON.position,
};

function updateSalon(phone, changes) {
  return applyChange(async () => {
    phone.server.updateSnapshot(SALON.id, changes);
    await phone.runtime.snapshots.refreshAll();
  });
}

describe('the picker', () => {
  it('finds a municipality by postal code and makes it the current one', async () => {
    await renderApp();
    await pressButton(PICKER);

    fireEvent.changeText(screen.getByLabelText('Name or postcode'), '13300');
    expect(screen.queryByText('Rognac')).toBeNull();
    await pressButton('Salon-de-Provence');

    expect(getButton(/^Salon-de-Provence, Chosen/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderApp();
    await pressButton(PICKER);

    fireEvent.changeText(screen.getByLabelText('Name or postcode'), 'Marseille');

    expect(getHeading('No municipality found')).toBeOnTheScreen();
  });

  it.each([
    ['Crisis', { crisisLevel: 'active' }],
    ['Exercise', { crisisLevel: 'active', isExercise: true }],
    ['Orange', { crisisLevel: 'active', isExercise: true, warnings: [buildWarning()] }],
  ])('marks a municipality with "%s"', async (label, snapshot) => {
    await updateSalon(await renderApp(), snapshot);

    await pressButton(PICKER);

    expect(getButton(`Salon-de-Provence, ${label}`)).toBeOnTheScreen();
  });

  it('turns location on for "Follow my position"', async () => {
    await renderApp({ position: SALON.position });
    await pressButton(PICKER);

    await pressControl('radio', /^Follow my position/);

    expect(getButton(/^Salon-de-Provence, GPS/)).toBeOnTheScreen();
  });

  it('keeps the manual choice when location is then refused', async () => {
    await renderApp({ locationPermission: 'denied' });
    await pressButton(PICKER);

    await pressControl('radio', /^Follow my position/);

    expect(getButton(/^Berre-l.Étang, Chosen$/)).toBeOnTheScreen();
  });
});

describe('a phone outside the current municipality', () => {
  it('shows the level of the municipality that it is in', async () => {
    await updateSalon(await renderApp(VISITING_SALON), {
      warnings: [buildWarning({ level: 'red' })],
    });

    expect(getButton('You are in Salon-de-Provence, Rain and flooding, Red')).toBeOnTheScreen();
  });

  it('switches to that municipality on request', async () => {
    await renderApp(VISITING_SALON);

    await pressButton('Follow my position');

    expect(getButton(/^Salon-de-Provence, GPS/)).toBeOnTheScreen();
  });

  it('keeps the chosen municipality outside the territory', async () => {
    await renderApp({ ...VISITING_SALON, position: OUTSIDE_POSITION });

    expect(screen.getByText('You are outside the covered area')).toBeOnTheScreen();
    expect(getButton(/^Berre-l.Étang, Chosen/)).toBeOnTheScreen();
  });
});

describe('followed municipalities', () => {
  const followingSalon = { actions: [municipalityFollowed(SALON.id)] };

  it('follows none by default', async () => {
    await renderApp();

    await pressButton('Settings', 'Followed municipalities');

    expect(getHeading('No followed municipality')).toBeOnTheScreen();
  });

  it('adds a row to Home', async () => {
    await renderApp();

    await pressButton(
      'Settings',
      'Followed municipalities',
      'Follow a municipality',
      'Rognac',
      'Back',
      'Back',
    );

    expect(getButton('Rognac, No alert')).toBeOnTheScreen();
  });

  it('removes one', async () => {
    await renderApp(followingSalon);

    await pressButton('Manage followed municipalities', 'Stop following Salon-de-Provence', 'Back');

    expect(screen.queryByText('Salon-de-Provence')).toBeNull();
  });

  it('offers no sixth one', async () => {
    await renderApp({
      actions: BUNDLED_MUNICIPALITIES.slice(-5).map(({ id }) => municipalityFollowed(id)),
    });

    await pressButton('Manage followed municipalities');

    expect(screen.getByText(/^You already follow 5/)).toBeOnTheScreen();
    expect(screen.queryByText('Follow a municipality')).toBeNull();
  });

  it('reports an unknown status offline', async () => {
    const phone = await renderApp(followingSalon);

    await applyChange(() => phone.updateDevice({ isOnline: false }));

    expect(getButton(/^Salon-de-Provence, Last updated.*Unknown$/)).toBeOnTheScreen();
  });

  it('shows a real yellow warning rather than an extreme exercise', async () => {
    await updateSalon(await renderApp(followingSalon), {
      crisisLevel: 'active',
      isExercise: true,
      events: [buildEvent({ isExercise: true })],
      warnings: [buildWarning({ level: 'yellow' })],
    });

    expect(getButton('Salon-de-Provence, Rain and flooding, Yellow')).toBeOnTheScreen();
  });

  it('opens its risks without changing the current municipality', async () => {
    await renderApp(followingSalon);

    await pressButton(/^Salon-de-Provence/, /^Natural/);
    expect(screen.getByText(/risks in Salon-de-Provence$/)).toBeOnTheScreen();
    await pressButton('Back', 'Back');

    expect(getButton(/^Berre-l.Étang, Chosen/)).toBeOnTheScreen();
  });
});
