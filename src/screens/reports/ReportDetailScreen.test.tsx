import { fireEvent, screen } from '@testing-library/react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildPublicReport, buildWarning } from '../../../dev/testing/builders';
import { applyChange } from '../../../dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  renderBerre,
} from '../../../dev/testing/screenActions';

jest.useFakeTimers();

let phone;

beforeEach(async () => {
  const report = buildPublicReport({ note: 'Fallen tree', photoUrl: '/reports/1/photo' });
  phone = await renderBerre({ snapshot: { warnings: [buildWarning()], reports: [report] } });
  await pressControl('tab', /Map/);
  await applyChange(() => fireEvent.press(screen.getByTestId('map-marker')));
});

it('presents an accepted report as unofficial', () => {
  expect(screen.getByText('Fallen tree')).toBeVisible();
  expect(screen.getByText('This is not an official alert')).toBeVisible();
});

it('opens the photo with zoom controls', async () => {
  await pressButton('Enlarge the photo');

  expect(getButton('Zoom in')).toBeVisible();
});

it('stops showing a report that was withdrawn', async () => {
  await applyChange(() => phone.server.updateSnapshot(BERRE.id, { reports: [] }));

  expect(getHeading('This report is no longer shown')).toBeVisible();
});
