import { mdiBellOffOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import type { NotificationPreview } from '../../../../src/api/schema';
import { setCrisisLevel, useCrisisPreviewQuery } from '../../api/situation';
import { SeverityBadge } from '../../components/alerts/Badges';
import { NotificationPreviewCard } from '../../components/alerts/NotificationPreviewCard';
import { CRISIS_SYMBOLS, getCrisisState } from '../../components/alerts/symbols';
import { ErrorNotice } from '../../components/form/SubmissionNotice';
import { Button } from '../../components/ui/Button';
import { CheckboxList } from '../../components/ui/Checkbox';
import { Dialog, DialogBody, DialogFooter } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Skeleton } from '../../components/ui/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useSituation } from '../../hooks/useSituation';
import {
  AVAILABLE_TRANSITIONS,
  TRANSITION_REQUESTS,
  type CrisisTransition,
} from './crisisTransitions';

function CrisisNotifications({ previews }: { previews: NotificationPreview[] }): ReactElement {
  const { t } = useTranslation();
  if (previews.length === 0) {
    return (
      <Notice tone="neutral" icon={mdiBellOffOutline}>
        {t('crisis.noNotification')}
      </Notice>
    );
  }
  return (
    <>
      <h3 className="font-semibold">{t('crisis.notificationCount', { count: previews.length })}</h3>
      {previews.map((preview, index) => (
        <NotificationPreviewCard key={index} preview={preview} />
      ))}
    </>
  );
}

interface CrisisDialogProps {
  transition: CrisisTransition;
  onClose: () => void;
}

export function CrisisDialog({ transition, onClose }: CrisisDialogProps): ReactElement {
  const { t } = useTranslation();
  const { localize, formatList } = useFormatters();
  const municipality = useMunicipality();
  const situation = useSituation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const realEvents = situation.openEvents.filter(event => !event.isExercise);
  const exerciseEvents = situation.openEvents.filter(event => event.isExercise);
  const closeEventIds = realEvents.map(({ id }) => id).filter(id => selectedIds.includes(id));
  const request = { ...TRANSITION_REQUESTS[transition], closeEventIds };
  const isLowering = request.level === 'none' || transition === 'lowerCrisis';
  const startsRealCrisis = transition === 'startCrisis' || transition === 'replaceExercise';
  // Otherwise "end the exercise" could end a real crisis that a colleague has just declared.
  const isObsolete = !AVAILABLE_TRANSITIONS[getCrisisState(situation)].includes(transition);

  const previewQuery = useCrisisPreviewQuery(municipality.id, request);
  const mutation = useMutation({
    mutationFn: async () => {
      await setCrisisLevel(municipality.id, request);
      toast.success(t(`crisis.${transition}.success`));
      onClose();
    },
  });

  return (
    <Dialog
      title={t('crisis.question', { action: t(`crisis.${transition}.action`) })}
      description={t(`crisis.${transition}.description`, { name: localize(municipality.name) })}
      onClose={onClose}
    >
      <DialogBody isReadOnly>
        {mutation.error && <ErrorNotice error={mutation.error} />}
        {isObsolete && !mutation.isPending && (
          <Notice tone="warning">{t('crisis.changedMeanwhile')}</Notice>
        )}
        {exerciseEvents.length > 0 && (
          <Notice
            icon={CRISIS_SYMBOLS.exercise.icon}
            title={t('crisis.exerciseEventsClose', { count: exerciseEvents.length })}
          >
            {formatList(exerciseEvents.map(event => localize(event.title)))}
          </Notice>
        )}
        {isLowering && realEvents.length > 0 && (
          <fieldset className="min-w-0">
            <legend className="font-semibold">
              {t('crisis.openEvents', { count: realEvents.length })}
            </legend>
            <p className="mb-2 text-secondary">{t('crisis.openEventsHint')}</p>
            <div className="rounded-control border p-1">
              <CheckboxList
                selectedIds={selectedIds}
                onChange={setSelectedIds}
                options={realEvents.map(event => ({
                  id: event.id,
                  label: (
                    <>
                      <span className="min-w-0 flex-1 font-medium">{localize(event.title)}</span>
                      <SeverityBadge severity={event.severity} />
                    </>
                  ),
                }))}
              />
            </div>
          </fieldset>
        )}
        <QueryBoundary query={previewQuery} skeleton={<Skeleton className="h-11" />}>
          {previews => <CrisisNotifications previews={previews} />}
        </QueryBoundary>
      </DialogBody>
      <DialogFooter>
        <Button variant="outline" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          variant={startsRealCrisis ? 'danger' : 'primary'}
          isPending={mutation.isPending}
          isDisabled={isObsolete || !previewQuery.isSuccess || previewQuery.isPlaceholderData}
          onClick={() => mutation.mutate()}
        >
          {t(`crisis.${transition}.action`)}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
