import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, EmptyState, Header, IconButton, Screen } from '../../components/common';
import { FileViewer } from '../../components/info/FileViewer';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, spacing } from '../../theme';

export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView, config, links } = usePlatform();
  const { title, path } = route.params;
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
  return (
    <FileViewer path={path} header={header} errorTitle={t('info.documentUnavailable')}>
      {uri => (
        <>
          <PdfView
            uri={uri}
            accessibilityLabel={title}
            onLoad={total => setPage({ rank: 1, total })}
            onPageChange={(rank, total) => setPage({ rank, total })}
            onError={() => setIsUnreadable(true)}
            style={styles.document}
          />

          {page && (
            <View style={[styles.pageIndicator, { bottom: insets.bottom + spacing.lg }]}>
              <Badge tone="navy" label={t('common.rank', page)} />
            </View>
          )}
        </>
      )}
    </FileViewer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: { flex: 1, backgroundColor: colors.track },
  pageIndicator: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
}));
