import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ThemeKey } from '../api/schema';

export type ReflexPhase = 'before' | 'during' | 'after';

export type AlertListName = 'openEvents' | 'warningsInForce' | 'upcomingWarnings' | 'endedEvents';

export type HomeStackParamList = {
  Home: undefined;
  Theme: { municipalityId: string | null; themeId: ThemeKey };
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  Map: undefined;
  Info: undefined;
  Contacts: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  OnboardingBackgroundLocation: undefined;
  OnboardingNotifications: undefined;
  OnboardingManualChoice: {
    reason: 'preferred' | 'locationRefused' | 'outsideArea' | 'positionUnknown';
  };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MunicipalityPicker: undefined;
  /** The situation of a municipality other than the current one. */
  Municipality: { municipalityId: string };
  FollowedMunicipalities: undefined;
  FollowPicker: undefined;
  /** Also in the Home stack, where it keeps the tab bar. */
  Theme: HomeStackParamList['Theme'];
  Article: { municipalityId: string | null; articleId: string; phase?: ReflexPhase };
  DocumentViewer: { title: string; path: string };
  ImageViewer: { title: string; path: string; description?: string };
  Settings: undefined;
  EmergencyKit: undefined;
  Sirens: undefined;
  Coordinates: undefined;
  AlertList: { municipalityId: string; listName: AlertListName };
  EventDetail: { municipalityId: string; eventId: string };
  WarningDetail: { municipalityId: string; warningId: string };
  DeliveryCheck: undefined;
  Privacy: undefined;
  Report: undefined;
  MyReports: undefined;
  ReportDetail: { municipalityId: string; reportId: string };
  Agent: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The parameters of `Tabs` that open Home. React Navigation acts on each such object only once. */
export function createHomeParams(): NavigatorScreenParams<TabParamList> {
  return { screen: 'HomeTab', params: { screen: 'Home', pop: true } };
}

export const RootStack = createNativeStackNavigator<RootStackParamList>();

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
