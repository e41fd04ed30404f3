import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ThemeKey } from '../../api/schema';
import { type PhotoReference, usePhotoSource } from '../../hooks/usePhotoSource';
import { radius, THEME_ICONS } from '../../theme';
import { IconTile } from '../common';

function ThumbnailImage({ photo }: { photo: PhotoReference }): ReactElement | null {
  const { source, onError } = usePhotoSource(photo);
  return (
    source && (
      <Image
        testID="report-thumbnail"
        source={source}
        resizeMethod="resize"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

interface ReportThumbnailProps {
  themeId: ThemeKey;
  photo: PhotoReference | null;
}

/** The theme's tile, covered by the photo once that has loaded. */
export function ReportThumbnail({ themeId, photo }: ReportThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <IconTile icon={THEME_ICONS[themeId]} tone={themeId} size="thumbnail" />
      {photo && <ThumbnailImage photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', borderRadius: radius.control, overflow: 'hidden' },
});
