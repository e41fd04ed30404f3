import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Badge,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Screen,
  ScreenFrame,
} from '../../components/common';
import { FileLoading } from '../../components/info/FileLoading';
import { useCachedFile } from '../../hooks/useCachedFile';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, spacing } from '../../theme';

export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView, config, links } = usePlatform();
  const { title, path } = route.params;
  const file = useCachedFile(path);
  const [page, setPage] = useState<{ rank: number; total: number }>();
  const [isUnreadable, setIsUnreadable] = useState(false);
  // The native viewer draws pages as images on Android, so screen reader users need another app.
  const browserAction = {
    label: t('info.openInBrowser'),
    onPress: () => void links.openUrl(config.apiUrl + path),
  };
  const header = (
    <Header
      leading="close"
      title={title}
      actions={!isUnreadable && <IconButton icon="open-in-new" {...browserAction} />}
    />
  );

  if (isUnreadable) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-alert-outline"
          tone="neutral"
          title={t('info.unreadable.title')}
          message={t('info.unreadable.message')}
          action={browserAction}
        />
      </Screen>
    );
  }
  if (file.status === 'error') {
    return (
      <Screen header={header}>
        <ErrorState
          title={t('info.documentUnavailable')}
          message={t('info.downloadFailed')}
          onRetry={file.retry}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      {file.status === 'ready' ? (
        <PdfView
          uri={file.uri}
          accessibilityLabel={title}
          onLoad={total => setPage({ rank: 1, total })}
          onPageChange={(rank, total) => setPage({ rank, total })}
          onError={() => setIsUnreadable(true)}
          style={styles.document}
        />
      ) : (
        <FileLoading />
      )}
      {page && (
        <View style={[styles.pageIndicator, { bottom: insets.bottom + spacing.lg }]}>
          <Badge tone="navy" label={t('common.rank', page)} />
        </View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: { flex: 1, backgroundColor: colors.track },
  pageIndicator: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
}));
