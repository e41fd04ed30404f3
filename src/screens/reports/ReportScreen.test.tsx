import { screen } from '@testing-library/react-native';
import { BERRE, OUTSIDE_POSITION, SALON } from '../../../dev/demo/municipalities';
import { dragPin, enterText, pressMap } from '../../../dev/testing/formActions';
import { applyChange, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createReportingServer } from '../../../dev/testing/reportPhone';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const EMERGENCY_NOTICE = /Call 112.*A report does not reach the emergency services/;
const LOCATION_REFUSED = { locationMode: 'off', locationPermission: 'denied' };

let server, routes, phone;

async function openThemeStep(options = {}) {
  ({ server, routes } = createReportingServer());
  phone = await renderApp({
    server,
    locationMode: 'foreground',
    position: BERRE.position,
    ...options,
  });
  await pressControl('tab', /Map/);
  await pressButton('Report');
}

async function openLocationStep(options?) {
  await openThemeStep(options);
  await pressControl('radio', /Natural/);
  await pressButton('Continue');
}

async function openDetailsStep(options?) {
  await openLocationStep(options);
  await pressButton('Continue');
}

describe('theme', () => {
  it('is required', async () => {
    await openThemeStep();

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a theme to continue.');
  });

  it('offers 112 before anything is sent', async () => {
    await openThemeStep();

    await pressButton(EMERGENCY_NOTICE);

    expect(phone.platform.device.state.openedUrls).toEqual(['tel:112']);
  });
});

describe('location', () => {
  it('sends the report to the municipality that the pin was dragged to', async () => {
    await openLocationStep();
    server.updateSnapshot(SALON.id, { reportingEnabled: true });

    await dragPin(SALON.position);
    await pressButton('Continue', 'Submit');

    expect(routes.reports).toMatchObject([{ municipalityId: SALON.id }]);
  });

  it.each([
    [SALON.position, 'Reporting is not open for this municipality.'],
    [OUTSIDE_POSITION, 'This location is in none of the covered municipalities.'],
  ])('refuses a pin at %j with "%s"', async (position, message) => {
    await openLocationStep();

    await dragPin(position);
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  });

  it('accepts offline a pin in a municipality whose switch is unknown', async () => {
    await openLocationStep();
    await applyChange(() => phone.updateDevice({ isOnline: false }));

    await dragPin(SALON.position);
    await pressButton('Continue');

    expect(screen.getByText('Natural · Salon-de-Provence')).toBeVisible();
  });

  it('asks for a pin when location is refused', async () => {
    await openLocationStep(LOCATION_REFUSED);

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/Tap the map to place the pin/);
  });

  it('places the pin where the map is tapped', async () => {
    await openLocationStep(LOCATION_REFUSED);

    await pressMap(BERRE.position);
    await pressButton('Continue', 'Submit');

    expect(routes.reports).toMatchObject([BERRE.position]);
  });

  it('takes the location in words, with neither the map nor a position', async () => {
    await openLocationStep(LOCATION_REFUSED);

    await pressButton('Locate it without the map');
    await enterText('Street or landmark', 'Rue du Port');
    await pressButton('Use this location', 'Continue', 'Submit');

    expect(routes.reports).toMatchObject([
      { municipalityId: BERRE.id, note: 'Location (approximate pin): Rue du Port' },
    ]);
  });

  it('reads the position once without switching location on', async () => {
    await openLocationStep({ locationMode: 'off' });

    await pressButton('Use my position');

    expect(screen.getByTestId('map-pin')).toHaveProp('coordinates', BERRE.position);
    expect(phone.getState().settings.locationMode).toBe('off');
  });

  it('explains a refused position', async () => {
    await openLocationStep(LOCATION_REFUSED);

    await pressButton('Use my position');

    expect(screen.getByText(/cannot use your position/)).toBeVisible();
  });
});

describe('details', () => {
  it('sends the theme, the GPS position, the photo and the note', async () => {
    await openDetailsStep();

    await enterText('Note', 'Flooded road');
    await pressButton('Camera');
    await screen.findByRole('button', { name: 'Remove the photo' });
    await pressButton('Submit');

    expect(await screen.findByText('Sent — awaiting validation')).toBeVisible();
    expect(routes.reports).toMatchObject([
      { themeId: 'natural', ...BERRE.position, note: 'Flooded road', photoUrl: expect.any(String) },
    ]);
  });

  it('says that an offline report is queued, and offers 112', async () => {
    await openDetailsStep();
    await applyChange(() => phone.updateDevice({ isOnline: false }));

    await pressButton('Submit');

    expect(await screen.findByText('Queued — not sent yet')).toBeVisible();
    expect(getButton(EMERGENCY_NOTICE)).toBeVisible();
  });

  it('counts the note’s limit in Unicode scalar values', async () => {
    await openDetailsStep();

    await enterText('Note', '🌊'.repeat(501));
    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent('Remove 1 character.');
  });

  it('links to the system settings when the camera is refused', async () => {
    await openDetailsStep({ photoPickerOutcome: 'permissionDenied' });

    await pressButton('Camera', 'Open phone settings');

    expect(phone.platform.device.state.openedSettingsPages).toEqual(['app']);
  });
});

describe('draft', () => {
  it('restores the theme, pin and note after a kill while the camera is open', async () => {
    await openDetailsStep({ photoPickerOutcome: 'pending' });
    await enterText('Note', 'Flooded road');
    await pressButton('Camera');

    await restartApp(phone, { position: null });
    await pressButton('Submit');

    expect(routes.reports).toMatchObject([
      { themeId: 'natural', ...BERRE.position, note: 'Flooded road' },
    ]);
  });

  it('keeps an overlong note through the earlier steps', async () => {
    const note = 'a'.repeat(600);
    await openDetailsStep();
    await enterText('Note', note);

    await pressButton('Submit', 'Back', 'Continue');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  it('keeps the note for later when the user chooses so', async () => {
    await openDetailsStep();
    await enterText('Note', 'Flooded road');

    await pressButton('Back', 'Back', 'Close', 'Keep for later', 'Report', 'Continue', 'Continue');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flooded road');
  });

  it('starts an empty form after the draft is discarded', async () => {
    await openDetailsStep();
    await enterText('Note', 'Flooded road');

    await pressButton('Back', 'Back', 'Close', 'Discard the draft', 'Report');

    expect(getHeading('What do you see?')).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});
