import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../api/schema';
import { AgentScopeContext } from '../../components/agent/AgentScope';
import { SignOutButton } from '../../components/agent/SignOutButton';
import { Header, Screen, SkeletonList } from '../../components/common';
import { ChooseMunicipalityPrompt } from '../../components/municipalities/ChooseMunicipalityPrompt';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useAppSelector } from '../../hooks/useStore';
import { AgentStack } from '../../navigation/agentRoutes';
import { useStackOptions } from '../../navigation/screenOptions';
import { selectCurrentMunicipalityId } from '../../store/selectors';
import { AgentHomeScreen } from './AgentHomeScreen';
import { EventEditorScreen } from './EventEditorScreen';
import { EventUpdateScreen } from './EventUpdateScreen';
import { ReviewScreen } from './ReviewScreen';
import { SignInScreen } from './SignInScreen';

interface AgentNavigatorProps {
  role: Role;
  initialMunicipalityId: string;
}

function AgentNavigator({ role, initialMunicipalityId }: AgentNavigatorProps): ReactElement {
  const screenOptions = useStackOptions();
  // Fixed for the visit: an admin who crosses a boundary must not publish in the next municipality.
  const [municipalityId] = useState(initialMunicipalityId);
  const name = useMunicipality(municipalityId)?.name;
  const scope = useMemo(
    () => ({ role, municipalityId, municipalityName: name ?? { fr: municipalityId, en: null } }),
    [role, municipalityId, name],
  );

  return (
    <AgentScopeContext value={scope}>
      <AgentStack.Navigator screenOptions={screenOptions}>
        <AgentStack.Screen
          name="AgentHome"
          component={AgentHomeScreen}
          initialParams={{ tab: 'reports' }}
        />
        <AgentStack.Screen name="Review" component={ReviewScreen} />
        {/* A swipe would bypass the question about the draft. */}
        <AgentStack.Group screenOptions={{ gestureEnabled: false }}>
          <AgentStack.Screen name="EventEditor" component={EventEditorScreen} />
          <AgentStack.Screen name="EventUpdate" component={EventUpdateScreen} />
        </AgentStack.Group>
      </AgentStack.Navigator>
    </AgentScopeContext>
  );
}

/** The staff screens while a session lasts, and the sign-in form otherwise. */
export function AgentScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionStatus = useAppSelector(state => state.agent.sessionStatus);
  const account = useAppSelector(state => state.agent.account);
  const currentMunicipalityId = useAppSelector(selectCurrentMunicipalityId);
  const municipalityId = account?.municipalityId ?? currentMunicipalityId;

  if (sessionStatus === 'loading') {
    return (
      <Screen header={<Header title={t('agent.title')} />}>
        <SkeletonList />
      </Screen>
    );
  }
  if (account === null || sessionStatus === 'expired') {
    return <SignInScreen expiredAccount={account} />;
  }
  if (municipalityId === null) {
    return (
      <Screen header={<Header title={t('agent.title')} actions={<SignOutButton />} />}>
        <ChooseMunicipalityPrompt />
      </Screen>
    );
  }
  return <AgentNavigator role={account.role} initialMunicipalityId={municipalityId} />;
}
