import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { BERRE } from '../../../dev/demo/municipalities';
import { buildEvent, buildNotification, buildWarning } from '../../../dev/testing/builders';
import { applyChange } from '../../../dev/testing/renderApp';
import { getButton, renderBerre } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function renderAndClearAnnouncements(options) {
  const phone = await renderBerre(options);
  announce.mockClear();
  return phone;
}

function publishSnapshot(phone, changes) {
  return applyChange(() => phone.server.updateSnapshot(BERRE.id, changes));
}

describe('with a screen reader', () => {
  it('labels a banner with its level in words', async () => {
    await renderBerre({ snapshot: { warnings: [buildWarning()] } });

    expect(getButton(/^Orange warning, 3 of 4, Rain and flooding, Until/)).toBeOnTheScreen();
  });

  it('announces a new warning once across later snapshots', async () => {
    const phone = await renderAndClearAnnouncements();

    await publishSnapshot(phone, { warnings: [buildWarning()] });
    await publishSnapshot(phone, { reportingEnabled: true });

    expect(announce.mock.calls).toEqual([['Orange warning, Rain and flooding']]);
  });

  it('announces an alert once when the in-app banner shows it too', async () => {
    const phone = await renderAndClearAnnouncements({ notificationPermission: 'denied' });
    const event = buildEvent();

    await publishSnapshot(phone, { crisisLevel: 'active', events: [event] });
    await applyChange(() =>
      phone.server.setNotifications([buildNotification({ eventId: event.id })]),
    );

    expect(screen.getByText('Berre-l’Étang: Gas leak')).toBeOnTheScreen();
    expect(announce).toHaveBeenCalledTimes(1);
  });

  it('stays silent for a wording fix', async () => {
    const event = buildEvent();
    const phone = await renderAndClearAnnouncements({ snapshot: { events: [event] } });

    await publishSnapshot(phone, { events: [{ ...event, title: { fr: 'Fuite', en: 'Leak' } }] });

    expect(announce).not.toHaveBeenCalled();
  });

  it('announces a changed instruction', async () => {
    const event = buildEvent();
    const phone = await renderAndClearAnnouncements({ snapshot: { events: [event] } });

    await publishSnapshot(phone, { events: [{ ...event, instruction: 'evacuate' }] });

    expect(announce.mock.calls).toEqual([['Evacuate the area, Gas leak, Extreme']]);
  });

  it('starts the announcement of an exercise with that word', async () => {
    const phone = await renderAndClearAnnouncements({
      snapshot: { crisisLevel: 'active', isExercise: true },
    });

    await publishSnapshot(phone, { events: [buildEvent({ isExercise: true })] });

    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^Exercise, Take shelter/));
  });
});

describe('at 200% text on a 320-point screen, in French', () => {
  const initialWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));

  it.each([/^Vigilance orange/, /^Berre-l.Étang$/, /^Mettez-vous à l’abri/])(
    'enlarges %s without truncating it',
    async text => {
      const snapshot = {
        crisisLevel: 'active',
        events: [buildEvent()],
        warnings: [buildWarning()],
      };
      await renderBerre({ snapshot, systemLanguages: ['fr'] });

      const { numberOfLines, style } = screen.getByText(text).props;
      expect(numberOfLines).toBeUndefined();
      expect(StyleSheet.flatten(style).fontSize).toBeGreaterThanOrEqual(24);
    },
  );
});
