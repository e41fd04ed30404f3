import { AlertListScreen } from '../screens/alerts/AlertListScreen';
import { EventDetailScreen } from '../screens/alerts/EventDetailScreen';
import { WarningDetailScreen } from '../screens/alerts/WarningDetailScreen';
import { DeliveryCheckScreen } from '../screens/delivery/DeliveryCheckScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RootStack } from './routes';

export const alertScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AlertList" component={AlertListScreen} />
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
    <RootStack.Screen name="WarningDetail" component={WarningDetailScreen} />
    <RootStack.Screen name="DeliveryCheck" component={DeliveryCheckScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </RootStack.Group>
);
