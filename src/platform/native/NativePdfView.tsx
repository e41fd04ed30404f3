import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdf';

const FIT_WIDTH_POLICY = 0;

export function NativePdfView({
  uri,
  accessibilityLabel,
  onLoad,
  onPageChange,
  onError,
  style,
}: PdfViewProps): ReactElement {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onPageChanged={(pageNumber, pageCount) => onPageChange?.(pageNumber, pageCount)}
        onError={() => onError()}
        style={styles.document}
      />
    </View>
  );
}

const styles = StyleSheet.create({ document: { flex: 1, backgroundColor: 'transparent' } });
