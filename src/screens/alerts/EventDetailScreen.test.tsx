import { fireEvent, screen } from '@testing-library/react-native';
import { BERRE, SALON } from '../../../dev/demo/municipalities';
import {
  buildArticle,
  buildEvent,
  buildShelter,
  getTimeFromNow,
} from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { openAlert } from '../../../dev/testing/openAlert';
import { applyChange } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

const INSTRUCTION = 'Take shelter in a building';

const openEvent = (overrides, options) => openAlert({ events: [buildEvent(overrides)] }, options);

function shareEvent(phone) {
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  return phone.platform.device.state.sharedContents[0].message;
}

it('starts with the instruction', async () => {
  await openEvent();

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(INSTRUCTION);
});

it('names the severity, the category and the status', async () => {
  await openEvent();

  for (const text of ['Extreme · 4 of 4', 'Technological', 'In progress']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('gives an English instruction for a French-only event, and labels its French text', async () => {
  await openEvent({
    title: { fr: 'Fuite de gaz', en: null },
    description: { fr: 'Un nuage approche.', en: null },
  });

  expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
  expect(screen.getByText('Un nuage approche.')).toBeOnTheScreen();
  expect(screen.getAllByText('In French')).toHaveLength(2);
});

it.each([
  [2000, 1],
  [1000, 0],
])(
  'with a zone of %i m, 1.4 km away, shows %i inside-the-zone message',
  async (radiusMeters, expectedCount) => {
    await openEvent(
      { lat: 43.487, lng: 5.176, radiusMeters },
      { locationMode: 'foreground', position: BERRE.position },
    );

    expect(screen.queryAllByText('You are inside the zone')).toHaveLength(expectedCount);
  },
);

it('shows an update as it is published', async () => {
  const event = buildEvent();
  const { server } = await openEvent(event);
  const update = {
    id: 'update',
    text: { fr: 'Secours sur place.', en: 'Help has arrived.' },
    severity: 4,
    instruction: null,
    createdAt: getTimeFromNow(0),
  };

  await applyChange(() =>
    server.updateSnapshot(BERRE.id, { events: [{ ...event, updates: [update] }] }),
  );

  expect(screen.getByText('Help has arrived.')).toBeOnTheScreen();
});

it('withdraws the instruction of an ended event', async () => {
  await openEvent({ status: 'closed' });

  expect(screen.getByText(/^Event ended/)).toBeOnTheScreen();
  expect(screen.queryByText(INSTRUCTION)).toBeNull();
});

it('suggests the open shelters on an evacuation', async () => {
  await openAlert({
    events: [buildEvent({ instruction: 'evacuate' })],
    shelters: [buildShelter()],
  });

  expect(screen.getByText('Gymnase municipal')).toBeOnTheScreen();
  expect(screen.getByText('Wheelchair accessible')).toBeOnTheScreen();
});

it('opens the reflex sheet at "During"', async () => {
  const { server } = await openEvent({ articleId: 'flood' });
  const article = server.sharedContent.articles.find(
    ({ id, lang }) => id === 'flood' && lang === 'en',
  );

  await applyChange(() =>
    fireEvent.press(screen.getByRole('button', { name: 'See the reflex sheet' })),
  );

  expect(screen.getByText(article.reflexDuring[0])).toBeOnTheScreen();
});

it('fetches a linked reflex sheet that was written after the last sync', async () => {
  const event = buildEvent({ articleId: null });
  const article = buildArticle();
  const { server } = await openAlert({ events: [event] });
  server.updateContent(BERRE.id, { articles: [article] });

  await applyChange(() =>
    server.updateSnapshot(BERRE.id, { events: [{ ...event, articleId: article.id }] }),
  );

  expect(screen.getByRole('button', { name: 'See the reflex sheet' })).toBeOnTheScreen();
});

it('shares the instruction with a link to the public page', async () => {
  const phone = await openEvent();

  expect(shareEvent(phone).split('\n')).toEqual([
    expect.stringMatching(/^Berre.* · Gas leak$/),
    INSTRUCTION,
    'https://api.example/alerts/13014?lang=en',
  ]);
});

it('labels an exercise on screen and in the shared text', async () => {
  const phone = await openEvent({ isExercise: true });

  expect(screen.getByText('This is an exercise')).toBeOnTheScreen();
  expect(shareEvent(phone)).toMatch(/^\[EXERCISE\]/);
});

it('loads an event of another municipality than the current one', async () => {
  await openEvent({}, { municipalityId: SALON.id });

  expect(await screen.findByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
});

it('offers a retry, and does not call the event ended, when it cannot be loaded', async () => {
  const server = Object.assign(new FakeServer(), { isReachable: false });
  await openEvent({}, { server });
  expect(await screen.findByRole('heading', { name: 'Could not load' })).toBeOnTheScreen();

  server.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Gas leak' })).toBeOnTheScreen();
});
