import { fireEvent, screen } from '@testing-library/react-native';
import { buildInfoItem } from '../../../dev/testing/builders';
import {
  getHeading,
  pressButton,
  pressControl,
  renderBerre,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const DOCUMENT = buildInfoItem({ type: 'riskDocument', url: '/files/pdf', sizeBytes: 2_400_000 });
const IMAGE = buildInfoItem({
  type: 'image',
  url: '/files/image',
  title: { fr: 'Zones inondables', en: 'Flood zones' },
  text: { fr: 'La zone suit la rivière.', en: 'The zone follows the river.' },
});

function renderInfo(infoItems, options = {}) {
  return renderBerre({
    content: { infoItems },
    files: [DOCUMENT.url, IMAGE.url],
    initialUrl: 'vigie://info',
    ...options,
  });
}

it('opens the risk document with its page count', async () => {
  await renderInfo([DOCUMENT]);

  await pressButton(/^Open the document/);

  expect(screen.getByTestId('pdf')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('retries a document whose download failed', async () => {
  const phone = await renderInfo([DOCUMENT], { files: [] });
  await pressButton(/^Open the document/);
  expect(getHeading('Document unavailable')).toBeOnTheScreen();

  phone.server.files.set(DOCUMENT.url, 'content');
  await pressButton('Retry');

  expect(screen.getByTestId('pdf')).toBeOnTheScreen();
});

it('offers the browser for a document that the viewer cannot read', async () => {
  const { platform } = await renderInfo([DOCUMENT]);
  await pressButton(/^Open the document/);

  fireEvent(screen.getByTestId('pdf'), 'error');
  await pressButton('Open in the browser');

  expect(getHeading('Unreadable document')).toBeOnTheScreen();
  expect(platform.device.state.openedUrls).toEqual([platform.config.apiUrl + DOCUMENT.url]);
});

it('opens an image in the viewer with its description', async () => {
  await renderInfo([IMAGE]);

  await pressButton(/^Flood zones/);

  expect(screen.getByRole('img', { name: 'The zone follows the river.' })).toBeOnTheScreen();
});

it('labels a notice whose text is in French only', async () => {
  await renderInfo([buildInfoItem({ text: { fr: 'Mercredi à midi.', en: null } })]);

  expect(screen.getByText('Mercredi à midi.')).toBeOnTheScreen();
  expect(screen.getByText('In French')).toBeOnTheScreen();
});

it('virtualizes a long list', async () => {
  const title = { fr: 'Essai des sirènes', en: 'Siren test' };
  const notices = Array.from({ length: 100 }, () => buildInfoItem({ title }));

  await renderInfo(notices);

  expect(screen.getAllByText('Siren test').length).toBeLessThan(notices.length);
});

it('says when the municipality has published nothing', async () => {
  await renderInfo([]);

  expect(getHeading('No information yet')).toBeOnTheScreen();
});

it('reports a failed first load rather than an empty list', async () => {
  await renderInfo([DOCUMENT], { isOnline: false });

  expect(getHeading('Could not load')).toBeOnTheScreen();
});

it('asks for a municipality when none is known', async () => {
  await renderBerre({ municipalityId: null });

  await pressControl('tab', 'Info');

  expect(getHeading('Where are you?')).toBeOnTheScreen();
});
