import { BERRE, SALON } from '../../dev/demo/municipalities';
import { buildArticle, buildContact, buildInfoItem } from '../../dev/testing/builders';
import { FakeServer } from '../../dev/testing/FakeServer';
import { createHtmlResponse } from '../../dev/testing/responses';
import { launchPhone } from '../../dev/testing/TestPhone';
import { advanceTime } from '../../dev/testing/time';
import { selectArticle, selectMunicipalityContent } from '../store/contentSelectors';
import { FULL_SYNC_INTERVAL_MS } from './ContentService';

jest.useFakeTimers();

const FILE_PATH = '/files/example';
const SALON_CONTENT_PATH = `/municipalities/${SALON.id}/content`;

function launchWithSalonContent(content) {
  const server = new FakeServer();
  server.files.set(FILE_PATH, 'file content');
  server.updateContent(SALON.id, content);
  return launchPhone({ server });
}

async function runFullSync(phone) {
  jest.setSystemTime(Date.now() + FULL_SYNC_INTERVAL_MS);
  await phone.restart();
}

const getCachedUri = ({ platform }) =>
  platform.files.getCachedUri(platform.config.apiUrl + FILE_PATH);
const getCachedIds = phone => Object.keys(phone.getState().content.byMunicipalityId);

it('offers the bundled articles on a first launch with no network', async () => {
  const phone = await launchPhone({ isOnline: false });

  expect(selectArticle(phone.getState(), 'flood', BERRE.id)).toMatchObject({
    id: 'flood',
    lang: 'en',
  });
});

it('keeps every municipality’s content offline after one sync', async () => {
  const contacts = [buildContact()];
  const phone = await launchWithSalonContent({ contacts });

  await phone.restart({ isOnline: false });

  expect(getCachedIds(phone)).toHaveLength(phone.server.municipalities.length);
  expect(selectMunicipalityContent(phone.getState(), SALON.id).contacts).toEqual(contacts);
});

it('keeps the other municipalities when one fails, and retries that one', async () => {
  const server = new FakeServer();
  const removeRoute = server.addRoute('GET', SALON_CONTENT_PATH, () => createHtmlResponse());
  const phone = await launchPhone({ server });
  expect(getCachedIds(phone)).toHaveLength(server.municipalities.length - 1);

  removeRoute();
  await advanceTime(1000);

  expect(getCachedIds(phone)).toContain(SALON.id);
});

it('picks up an edit of the current municipality on resume, without a full sync', async () => {
  const phone = await launchPhone();
  await phone.updateDevice({ appState: 'background' });
  phone.server.updateContent(BERRE.id, { contacts: [buildContact()] });

  await phone.updateDevice({ appState: 'active' });

  expect(selectMunicipalityContent(phone.getState(), BERRE.id).contacts).toHaveLength(1);
  expect(phone.server.getRequests('GET', SALON_CONTENT_PATH)).toHaveLength(1);
});

it.each(['/boundaries', '/content', SALON_CONTENT_PATH])(
  'revalidates %s with its ETag',
  async path => {
    const phone = await launchPhone();

    await runFullSync(phone);

    const requests = phone.server.getRequests('GET', path);
    expect(requests.map(({ headers }) => headers.has('If-None-Match'))).toEqual([false, true]);
  },
);

it('rewrites no content after an unchanged sync', async () => {
  const phone = await launchPhone();
  await phone.runtime.flushStore();
  const setItem = jest.spyOn(phone.platform.storage, 'setItem');

  await runFullSync(phone);
  await phone.runtime.flushStore();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:sync']);
});

it('stores fifty 100 kB articles with no value above 1 MB', async () => {
  const articles = Array.from({ length: 50 }, () =>
    buildArticle({ bodyMarkdown: 'é'.repeat(50_000) }),
  );
  const phone = await launchWithSalonContent({ articles });

  await phone.restart({ isOnline: false });

  const values = [...phone.platform.storage.values.values()];
  expect(values.filter(value => Buffer.byteLength(value) > 1_000_000)).toHaveLength(0);
  expect(selectMunicipalityContent(phone.getState(), SALON.id).articles).toHaveLength(50);
});

describe('files', () => {
  const infoItems = [buildInfoItem({ type: 'riskDocument', url: FILE_PATH })];

  it('include the article images of every municipality after one sync', async () => {
    const phone = await launchWithSalonContent({
      articles: [buildArticle({ imageUrls: [FILE_PATH] })],
    });

    expect(await getCachedUri(phone)).not.toBeNull();
  });

  it('include a PDF only once it was opened', async () => {
    const phone = await launchWithSalonContent({ infoItems });
    expect(await getCachedUri(phone)).toBeNull();

    await phone.runtime.content.downloadFile(FILE_PATH);
    await runFullSync(phone);

    expect(await getCachedUri(phone)).not.toBeNull();
  });

  it('are deleted when no content refers to them', async () => {
    const phone = await launchWithSalonContent({ infoItems });
    await phone.runtime.content.downloadFile(FILE_PATH);
    phone.server.updateContent(SALON.id, { infoItems: [] });

    await runFullSync(phone);

    expect(await getCachedUri(phone)).toBeNull();
  });
});
