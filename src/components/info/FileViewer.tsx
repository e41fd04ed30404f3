import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCachedFile } from '../../hooks/useCachedFile';
import { spacing, useTheme } from '../../theme';
import { AppText, ErrorState, Screen, ScreenFrame } from '../common';

interface FileViewerProps {
  path: string;
  header: ReactNode;
  errorTitle: string;
  /** Renders the file from its local `uri`. */
  children: (uri: string) => ReactNode;
}

/** A screen for the server file at `path`, with its downloading and error states. */
export function FileViewer({ path, header, errorTitle, children }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const file = useCachedFile(path);

  if (file.status === 'error') {
    return (
      <Screen header={header}>
        <ErrorState title={errorTitle} message={t('info.downloadFailed')} onRetry={file.retry} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      {file.status === 'ready' ? (
        children(file.uri)
      ) : (
        <View style={styles.loading}>
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
          <AppText color="textSecondary" align="center">
            {t('info.downloading')}
          </AppText>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
});
