import { screen } from '@testing-library/react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildArticle, buildRisk, buildWarning } from '../../../dev/testing/builders';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  renderBerre,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

function renderArticle(overrides = {}) {
  const article = buildArticle(overrides);
  return renderBerre({
    content: { articles: [article] },
    files: ['/files/map'],
    initialUrl: `vigie://municipalities/${BERRE.id}/articles/${article.id}`,
  });
}

describe('themes', () => {
  it('lists only those present in the municipality, with their count', async () => {
    await renderBerre({ content: { risks: [buildRisk()] } });

    expect(getButton('Natural, 1 risk')).toBeOnTheScreen();
    expect(screen.queryByText('Technological')).toBeNull();
  });

  it('does not present the bundled articles as the municipality’s risks', async () => {
    await renderBerre({ isOnline: false });

    expect(getHeading('Reflex sheets')).toBeOnTheScreen();
    expect(screen.queryByText('Risks here')).toBeNull();
  });

  it('keeps the tab bar on a theme', async () => {
    await renderBerre();

    await pressButton(/^Natural/);

    expect(getHeading('Natural')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('the reflex sheet', () => {
  it('starts at "Before" with no alert', async () => {
    await renderBerre();

    await pressButton(/^Natural/, /^Flood/);

    expect(screen.getByRole('tab', { name: 'Before' })).toBeSelected();
  });

  it('starts at "During" under a warning for the article that it copies', async () => {
    const article = buildArticle({ sourceArticleId: 'flood' });
    const content = { articles: [article], risks: [buildRisk({ articleId: article.id })] };
    await renderBerre({ content, snapshot: { warnings: [buildWarning()] } });

    await pressButton(/^Natural/, /^Flood, Orange warning/);

    expect(screen.getByText('Montez à l’étage.')).toBeOnTheScreen();
  });

  it('shows the actions of the selected phase only', async () => {
    await renderArticle();

    await pressControl('tab', 'After');

    expect(screen.getByText('Aérez les pièces.')).toBeOnTheScreen();
    expect(screen.queryByText('Repérez un point haut.')).toBeNull();
  });

  it('is shared as text, without its empty phases', async () => {
    const phone = await renderArticle({ reflexBefore: [] });

    await pressButton('Share');

    expect(phone.platform.device.state.sharedContents[0].message).toBe(
      'Reflex sheet: Crue de l’Arc\n\nDuring\n1. Montez à l’étage.\n\nAfter\n1. Aérez les pièces.',
    );
  });
});

describe('an article', () => {
  it('is labelled when it exists in French only', async () => {
    await renderArticle();

    expect(screen.getByText('In French')).toBeOnTheScreen();
  });

  it('shows its last-updated date', async () => {
    await renderArticle({ updatedAt: '2026-12-12T10:00:00Z' });

    expect(screen.getByText('Last updated 12 December 2026')).toBeOnTheScreen();
  });

  it('renders headings, numbered lists and images', async () => {
    await renderArticle({
      bodyMarkdown: '## Quartiers\n\n7. **Port**\n8. Gare\n\n![Plan](/files/map)',
    });

    expect(getHeading('Quartiers')).toBeOnTheScreen();
    expect(screen.getByText('8.')).toBeOnTheScreen();
    expect(getButton('Plan, enlarge the image')).toBeOnTheScreen();
  });

  it('omits an image from another host', async () => {
    await renderArticle({ bodyMarkdown: '![Pixel](https://tracker.example/pixel.png)' });

    expect(screen.queryByLabelText(/Pixel/)).toBeNull();
  });

  it('opens web links and leaves other schemes as text', async () => {
    const phone = await renderArticle({
      bodyMarkdown: '[Mairie](https://mairie.example) [Agent](vigie://agent)',
    });

    await pressControl('link', 'Mairie');

    expect(phone.platform.device.state.openedUrls).toEqual(['https://mairie.example']);
    expect(screen.queryByRole('link', { name: 'Agent' })).toBeNull();
  });

  it('still offers 112 when it no longer exists', async () => {
    await renderBerre({ initialUrl: `vigie://municipalities/${BERRE.id}/articles/removed` });

    expect(getHeading('Sheet unavailable')).toBeOnTheScreen();
    expect(getButton(/Call 112/)).toBeOnTheScreen();
  });
});
