import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReviewDecision } from '../api/schema';

export type AgentTab = 'reports' | 'events' | 'shelters';

/** The action just completed, which the next screen confirms. */
export type AgentOutcome = ReviewDecision | 'published' | 'updated' | 'closed';

type AgentStackParamList = {
  AgentHome: { tab: AgentTab; outcome?: AgentOutcome };
  Review: { reportId: string; outcome?: AgentOutcome };
  EventEditor: undefined;
  EventUpdate: { eventId: string };
};

export type AgentScreenProps<Name extends keyof AgentStackParamList> = NativeStackScreenProps<
  AgentStackParamList,
  Name
>;

export const AgentStack = createNativeStackNavigator<AgentStackParamList>();

export function useAgentNavigation(): NativeStackNavigationProp<AgentStackParamList> {
  return useNavigation<NativeStackNavigationProp<AgentStackParamList>>();
}
