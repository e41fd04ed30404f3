import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useCachedFile } from '../../hooks/useCachedFile';
import { joinLabels } from '../../i18n/formatText';
import { useRootNavigation } from '../../navigation/routes';
import { aspectRatio, createStyles, radius, spacing } from '../../theme';
import { AppText, FrenchLabel, Icon, Touchable } from '../common';

interface ImagePreviewProps {
  path: string;
  title: string;
  description?: string;
  isTranslationMissing?: boolean;
  resizeMode?: 'cover' | 'contain';
}

/** A captioned server image that opens in the viewer. Its frame has a fixed ratio, so nothing jumps. */
export function ImagePreview({
  path,
  title,
  description,
  isTranslationMissing = false,
  resizeMode = 'cover',
}: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const file = useCachedFile(path);
  return (
    <Touchable
      aria-label={joinLabels(title, description, t('info.enlargeImage'))}
      onPress={() => navigation.navigate('ImageViewer', { path, title, description })}
      style={styles.container}
    >
      <View style={styles.frame}>
        {file.status === 'ready' && (
          <Image
            source={{ uri: file.uri }}
            resizeMode={resizeMode}
            style={StyleSheet.absoluteFill}
          />
        )}
        {file.status === 'error' && (
          <>
            <Icon name="image-off-outline" color="textSecondary" />
            <AppText variant="caption" align="center">
              {t('info.imageUnavailable')}
            </AppText>
          </>
        )}
      </View>
      {title !== '' && <AppText variant="secondary">{title}</AppText>}
      {isTranslationMissing && <FrenchLabel />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  frame: {
    aspectRatio: aspectRatio.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
}));
