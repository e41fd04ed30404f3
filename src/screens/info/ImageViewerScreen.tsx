import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, ZoomableImage } from '../../components/common';
import { FileViewer } from '../../components/info/FileViewer';
import type { RootScreenProps } from '../../navigation/routes';

export function ImageViewerScreen({ route }: RootScreenProps<'ImageViewer'>): ReactElement {
  const { t } = useTranslation();
  const { title, path, description } = route.params;
  return (
    <FileViewer
      path={path}
      header={<Header leading="close" title={title} />}
      errorTitle={t('info.imageUnavailable')}
    >
      {uri => <ZoomableImage source={{ uri }} label={description ?? title} />}
    </FileViewer>
  );
}
