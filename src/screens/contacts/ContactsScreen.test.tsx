import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../dev/testing/builders';
import { pressButton, pressControl, renderBerre } from '../../../dev/testing/screenActions';

jest.useFakeTimers();

function renderContacts(contacts, options = {}) {
  return renderBerre({ content: { contacts }, initialUrl: 'vigie://contacts', ...options });
}

it.each([
  [/^Call 112/, 'tel:112'],
  [/^Call 18/, 'tel:18'],
  [/^Call 15/, 'tel:15'],
  [/^Call 17/, 'tel:17'],
  [/^Text 114/, 'sms:114'],
  [/^Reception/, 'tel:+33465711000'],
])('opens %s as %s', async (name, expectedUrl) => {
  const phone = await renderContacts([buildContact()]);

  await pressButton(name);

  expect(phone.platform.device.state.openedUrls).toEqual([expectedUrl]);
});

it.each(['website', 'facebook', 'instagram', 'twitter'])(
  'opens a %s contact as a link',
  async type => {
    const url = `https://${type}.example/ville`;
    const phone = await renderContacts([buildContact({ type, url })]);

    await pressControl('link', /^Reception/);

    expect(phone.platform.device.state.openedUrls).toEqual([url]);
  },
);

it('says which number to dial on a device that cannot call', async () => {
  await renderContacts([], { canOpenUrls: false });

  await pressButton(/^Call 18/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Dial 18 on a phone/);
});

it('says when the town hall has published no contact', async () => {
  await renderContacts([]);

  expect(screen.getByText(/has not published its contact details/)).toBeOnTheScreen();
});
