import { fireEvent, screen, within } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { FakeMapView } from '../../../dev/fakes/FakeMapView';
import {
  buildEvent,
  buildPublicReport,
  buildShelter,
  buildWarning,
  getTimeFromNow,
} from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { applyChange, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { advanceTime } from '../../../dev/testing/time';
import { MapHeader } from '../../components/map/MapHeader';
import { POLL_INTERVAL_MS } from '../../services/SnapshotService';

jest.useFakeTimers();

const NO_WARNING_MESSAGE = 'No current warning — no events to display.';

const pressMapTab = () => fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
const getMapProps = () => screen.UNSAFE_getByType(FakeMapView).props;
const getMarkerLabels = () => getMapProps().markers.map(marker => marker.accessibilityLabel);

async function openMap(snapshot, { server = new FakeServer(), ...options } = {}) {
  server.updateSnapshot(BERRE.id, snapshot);
  const phone = await renderApp({ server, ...options });
  pressMapTab();
  return phone;
}

const openMapInCrisis = (snapshot, options) =>
  openMap({ crisisLevel: 'active', events: [buildEvent()], ...snapshot }, options);

describe('with no warning in force', () => {
  it('says so and shows no marker', async () => {
    await openMap({
      warnings: [buildWarning({ level: 'green' })],
      reports: [buildPublicReport()],
      shelters: [buildShelter()],
    });

    expect(screen.getByText(NO_WARNING_MESSAGE)).toBeOnTheScreen();
    expect(getMarkerLabels()).toEqual([]);
  });

  it('leads to Home, each time, for an event that it does not map', async () => {
    await openMap({ events: [buildEvent()] });

    fireEvent.press(screen.getByRole('button', { name: /An event is in progress/ }));
    pressMapTab();
    fireEvent.press(screen.getByRole('button', { name: /An event is in progress/ }));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a skeleton until the first answer', async () => {
    const server = new FakeServer();
    server.delayRequests('GET', '*');

    await openMap({}, { server });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(NO_WARNING_MESSAGE)).toBeNull();
  });

  it('calls a six-hour-old cache unknown', async () => {
    const phone = await openMap({});
    jest.setSystemTime(Date.parse(getTimeFromNow(360)));

    await restartApp(phone, { isOnline: false });
    pressMapTab();

    expect(screen.getByText('Current situation unknown')).toBeOnTheScreen();
    expect(screen.getByText(/^No information since /)).toBeOnTheScreen();
    expect(screen.queryByText(NO_WARNING_MESSAGE)).toBeNull();
  });

  it('recovers from an unreachable server on Retry', async () => {
    const server = Object.assign(new FakeServer(), { isReachable: false });
    await openMap({}, { server });
    server.isReachable = true;

    await applyChange(() => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

    expect(screen.getByText(NO_WARNING_MESSAGE)).toBeOnTheScreen();
  });
});

describe('during a warning or a crisis', () => {
  const markedItems = {
    events: [buildEvent({ instruction: 'evacuate' })],
    reports: [buildPublicReport()],
    shelters: [buildShelter()],
  };

  it('labels each marker in words, with events on top', async () => {
    await openMap({ warnings: [buildWarning()], ...markedItems });

    expect(getMarkerLabels()).toEqual([
      'Resident report · Natural',
      'Shelter, Gymnase municipal',
      'Gas leak, Technological, Extreme',
    ]);
  });

  it('renders the header before the markers', async () => {
    await openMapInCrisis(markedItems);

    const [firstButton] = screen.getAllByRole('button');

    expect(firstButton).toBe(within(screen.UNSAFE_getByType(MapHeader)).getByRole('button'));
  });

  it('lists every marker too', async () => {
    await openMapInCrisis(markedItems);

    for (const title of ['Gas leak', 'Gymnase municipal', 'Resident report · Natural']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  it('draws the event’s zone and the phone’s position', async () => {
    await openMapInCrisis(
      { events: [buildEvent({ radiusMeters: 2000 })] },
      { locationMode: 'foreground', position: BERRE.position },
    );

    expect(getMapProps()).toMatchObject({
      zones: [{ radiusMeters: 2000 }],
      userPosition: BERRE.position,
    });
  });

  it('opens an event from its marker', async () => {
    await openMapInCrisis();

    fireEvent.press(screen.getByTestId('map-marker'));

    expect(screen.getByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
  });

  it('leaves out a shelter that the zone of a neighbouring event reaches', async () => {
    const shelter = buildShelter();

    await openMapInCrisis({ events: [], shelters: [shelter], unsafeShelterIds: [shelter.id] });

    expect(getMarkerLabels()).toEqual([]);
  });

  it('describes a shelter from its marker', async () => {
    await openMapInCrisis({ events: [], shelters: [buildShelter()] });

    await applyChange(() => fireEvent.press(screen.getByTestId('map-marker')));

    expect(screen.getByRole('heading', { name: 'Shelter' })).toBeOnTheScreen();
  });

  it('lists a closed event as ended, with no marker', async () => {
    await openMapInCrisis({ events: [buildEvent({ status: 'closed' })] });

    expect(
      screen.getByRole('button', { name: /^Gas leak, Technological, Ended/ }),
    ).toBeOnTheScreen();
    expect(getMarkerLabels()).toEqual([]);
  });

  it('labels the markers of an exercise', async () => {
    await openMapInCrisis({
      isExercise: true,
      events: [buildEvent({ isExercise: true, instruction: 'evacuate' })],
      shelters: [buildShelter({ isExercise: true })],
    });

    expect(getMarkerLabels()).toEqual([
      'Exercise, Shelter, Gymnase municipal',
      'Exercise, Gas leak, Technological, Extreme',
    ]);
  });

  it('keeps the cached markers offline, with a badge', async () => {
    const phone = await openMapInCrisis();

    await applyChange(() => phone.updateDevice({ isOnline: false }));

    expect(getMarkerLabels()).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(MapHeader)).getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('renders neither the map nor the list on an unchanged poll', async () => {
    const { server } = await openMapInCrisis(markedItems);
    const mapProps = getMapProps();
    const listProps = screen.UNSAFE_getByType(SectionList).props;

    await applyChange(() => advanceTime(POLL_INTERVAL_MS));

    expect(server.getRequests('GET', '*/events')).toHaveLength(2);
    expect(getMapProps()).toBe(mapProps);
    expect(screen.UNSAFE_getByType(SectionList).props).toBe(listProps);
  });
});

it.each([
  [true, 1],
  [false, 0],
])('with reportingEnabled %s, shows %i Report button', async (reportingEnabled, expectedCount) => {
  await openMap({ reportingEnabled });

  expect(screen.queryAllByRole('button', { name: 'Report' })).toHaveLength(expectedCount);
});

it('asks for a municipality when none is known', async () => {
  await openMap({}, { municipalityId: null });

  expect(screen.getByRole('heading', { name: 'Where are you?' })).toBeOnTheScreen();
});
