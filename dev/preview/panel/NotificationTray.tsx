import type { ReactElement } from 'react';
import type { FakeDeviceState } from '../../fakes/FakeDevice';

interface NotificationTrayProps {
  state: FakeDeviceState;
  onPress: (notificationId: string) => void;
}

export function NotificationTray({ state, onPress }: NotificationTrayProps): ReactElement {
  const { displayedNotifications, notificationGroupTitle } = state;
  return (
    <section>
      <h2>System notifications</h2>
      {displayedNotifications.length === 0 && <p>None.</p>}
      {notificationGroupTitle !== null && <p>{notificationGroupTitle}</p>}
      {displayedNotifications.toReversed().map(({ id, channel, title, body }) => (
        <button key={id} className="notification" onClick={() => onPress(id)}>
          <small>Vigie · {channel}</small>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </section>
  );
}
