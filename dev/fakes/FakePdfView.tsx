import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../src/platform/pdf';

/** Loads every URI as a one-page document. */
export function FakePdfView({
  uri,
  accessibilityLabel,
  onLoad,
  style,
}: PdfViewProps): ReactElement {
  const reportLoad = useEffectEvent(() => onLoad?.(1));
  useEffect(() => {
    reportLoad();
  }, [uri]);
  return <View testID="pdf" accessible aria-label={accessibilityLabel} style={style} />;
}
