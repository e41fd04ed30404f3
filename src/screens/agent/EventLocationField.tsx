import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAgentScope } from '../../components/agent/AgentScope';
import { AppText, Button, FieldError, FieldLabel } from '../../components/common';
import { PinMap } from '../../components/forms/PinMap';
import { useBoundary } from '../../hooks/useMunicipality';
import type { EventDraft } from '../../services/agent/eventDrafts';
import { containsPoint, type Coordinates } from '../../services/rules/geometry';
import { findInteriorPoint } from '../../services/rules/interiorPoint';
import { spacing } from '../../theme';

export function EventLocationField(): ReactElement {
  const { t } = useTranslation();
  const { municipalityId } = useAgentScope();
  const boundary = useBoundary(municipalityId);
  const radiusMeters = useWatch<EventDraft, 'radiusMeters'>({ name: 'radiusMeters' });

  function validateLocation(location: Coordinates | null): string | undefined {
    if (location === null) {
      return t('reports.pin.required');
    }
    const isOutside = boundary !== null && !containsPoint(boundary, location);
    return isOutside ? t('agent.errors.outsideMunicipality') : undefined;
  }

  const { field, fieldState } = useController<EventDraft, 'location'>({
    name: 'location',
    rules: { validate: validateLocation },
  });

  return (
    <View style={styles.field}>
      <FieldLabel label={t('agent.editor.location')} />
      <PinMap
        municipalityId={municipalityId}
        location={field.value}
        radiusMeters={radiusMeters}
        onChange={field.onChange}
      />
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <AppText variant="secondary">
          {t(field.value ? 'agent.editor.pinPlaced' : 'reports.pin.required')}
        </AppText>
      )}
      {boundary && (
        <Button
          variant="text"
          label={t('agent.editor.useCenter')}
          onPress={() => field.onChange(findInteriorPoint(boundary))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
