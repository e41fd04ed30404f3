import { DocumentViewerScreen } from '../screens/info/DocumentViewerScreen';
import { ImageViewerScreen } from '../screens/info/ImageViewerScreen';
import { FollowedMunicipalitiesScreen } from '../screens/municipalities/FollowedMunicipalitiesScreen';
import { FollowPickerScreen } from '../screens/municipalities/FollowPickerScreen';
import { MunicipalityPickerScreen } from '../screens/municipalities/MunicipalityPickerScreen';
import { MunicipalityScreen } from '../screens/municipalities/MunicipalityScreen';
import { CoordinatesScreen } from '../screens/preparedness/CoordinatesScreen';
import { EmergencyKitScreen } from '../screens/preparedness/EmergencyKitScreen';
import { SirensScreen } from '../screens/preparedness/SirensScreen';
import { ArticleScreen } from '../screens/risks/ArticleScreen';
import { ThemeScreen } from '../screens/risks/ThemeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RootStack } from './routes';
import { MODAL_OPTIONS, SHEET_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

export const mainScreens = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    <RootStack.Screen name="Municipality" component={MunicipalityScreen} />
    <RootStack.Screen name="FollowedMunicipalities" component={FollowedMunicipalitiesScreen} />
    <RootStack.Screen name="Theme" component={ThemeScreen} />
    <RootStack.Screen name="Article" component={ArticleScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="EmergencyKit" component={EmergencyKitScreen} />
    <RootStack.Screen name="Sirens" component={SirensScreen} />
    <RootStack.Screen name="Coordinates" component={CoordinatesScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <RootStack.Screen name="ImageViewer" component={ImageViewerScreen} />
    </RootStack.Group>
    <RootStack.Group screenOptions={SHEET_OPTIONS}>
      <RootStack.Screen name="MunicipalityPicker" component={MunicipalityPickerScreen} />
      <RootStack.Screen name="FollowPicker" component={FollowPickerScreen} />
    </RootStack.Group>
  </>
);
