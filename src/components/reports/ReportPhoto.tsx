import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Modal, StyleSheet, View } from 'react-native';
import { type PhotoReference, usePhotoSource } from '../../hooks/usePhotoSource';
import { aspectRatio, createStyles, radius, spacing, useTheme } from '../../theme';
import { Header, Icon, Notice, ScreenFrame, Touchable, ZoomableImage } from '../common';

/** A report's photo, which a tap opens full screen with zoom. */
export function ReportPhoto(photo: PhotoReference): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { source, hasFailed, onError, retry } = usePhotoSource(photo);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const closeViewer = (): void => setIsViewerOpen(false);

  if (hasFailed) {
    return (
      <Notice
        tone="neutral"
        icon="image-off-outline"
        title={t('reports.photo.loadFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('reports.photo.enlarge')}
        disabled={source === null}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        {source && <Image source={source} onError={onError} style={StyleSheet.absoluteFill} />}
        <View style={styles.zoomHint}>
          <Icon name="magnify-plus-outline" size="sm" color="onSolid" />
        </View>
      </Touchable>
      {source && (
        <Modal
          visible={isViewerOpen}
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={closeViewer}
        >
          <ScreenFrame
            header={
              <Header title={t('reports.photo.label')} leading="close" onBack={closeViewer} />
            }
          >
            <ZoomableImage source={source} label={t('reports.photo.description')} />
          </ScreenFrame>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: aspectRatio.reportPhoto,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  zoomHint: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
