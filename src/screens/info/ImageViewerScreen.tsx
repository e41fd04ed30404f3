import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Header, Screen, ScreenFrame, ZoomableImage } from '../../components/common';
import { FileLoading } from '../../components/info/FileLoading';
import { useCachedFile } from '../../hooks/useCachedFile';
import type { RootScreenProps } from '../../navigation/routes';

export function ImageViewerScreen({ route }: RootScreenProps<'ImageViewer'>): ReactElement {
  const { t } = useTranslation();
  const { title, path, description } = route.params;
  const file = useCachedFile(path);
  const header = <Header leading="close" title={title} />;

  if (file.status === 'error') {
    return (
      <Screen header={header}>
        <ErrorState
          title={t('info.imageUnavailable')}
          message={t('info.downloadFailed')}
          onRetry={file.retry}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      {file.status === 'ready' ? (
        <ZoomableImage source={{ uri: file.uri }} label={description ?? title} />
      ) : (
        <FileLoading />
      )}
    </ScreenFrame>
  );
}
