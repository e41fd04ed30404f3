import { BackgroundLocationScreen } from '../screens/onboarding/BackgroundLocationScreen';
import { ManualChoiceScreen } from '../screens/onboarding/ManualChoiceScreen';
import { NotificationsScreen } from '../screens/onboarding/NotificationsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { RootStack } from './routes';

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Onboarding" component={WelcomeScreen} />
    <RootStack.Screen name="OnboardingBackgroundLocation" component={BackgroundLocationScreen} />
    <RootStack.Screen name="OnboardingNotifications" component={NotificationsScreen} />
    <RootStack.Screen name="OnboardingManualChoice" component={ManualChoiceScreen} />
  </RootStack.Group>
);
