import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Columns, FieldLabel, IconButton, Notice } from '../../components/common';
import { ReportPhoto } from '../../components/reports/ReportPhoto';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PhotoFailure, PhotoSource } from '../../platform/photos';
import { reportDraftChanged } from '../../store/slices/reportsSlice';
import { spacing } from '../../theme';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-outline' },
] as const;

export function PhotoField(): ReactElement {
  const { t } = useTranslation();
  const { platform, reports } = useRuntime();
  const dispatch = useAppDispatch();
  const fileName = useAppSelector(state => state.reports.draft.photoFileName);
  const [openSource, setOpenSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setOpenSource(source);
    const { status } = await reports.photos.pickPhoto(source);
    setOpenSource(null);
    setFailure(status === 'success' || status === 'cancelled' ? null : status);
  }

  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => void platform.links.openSystemSettings('app'),
  };

  return (
    <View style={styles.field}>
      <FieldLabel label={t('reports.photo.label')} suffix={t('reports.details.optional')} />
      {fileName === null ? (
        <Columns>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              label={t(`reports.photo.${source}`)}
              isLoading={openSource === source}
              isDisabled={openSource !== null && openSource !== source}
              onPress={() => void pickPhoto(source)}
              style={styles.sourceButton}
            />
          ))}
        </Columns>
      ) : (
        <View>
          <ReportPhoto access="local" path={fileName} />
          <IconButton
            icon="trash-can-outline"
            label={t('reports.photo.remove')}
            variant="floating"
            onPress={() => dispatch(reportDraftChanged({ photoFileName: null }))}
            style={styles.removeButton}
          />
        </View>
      )}
      {failure && (
        <Notice
          role="alert"
          tone="warning"
          icon="camera-off-outline"
          message={t(`reports.photo.failure.${failure}`)}
          action={failure === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  sourceButton: {
    flexGrow: 1,
    flexDirection: 'column',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
