import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/platform/pdf';

/** Page objects inside compressed streams are not counted, so the result is at least 1. */
async function countPages(uri: string): Promise<number> {
  const source = await (await fetch(uri)).text();
  if (!source.startsWith('%PDF-')) {
    throw new Error(`${uri} has no PDF header.`);
  }
  return source.match(/\/Type\s*\/Page\b/g)?.length ?? 1;
}

/** Shows the cached file in the browser's own viewer, which does not report the current page. */
export function BrowserPdfView({
  uri,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: PdfViewProps): ReactElement {
  const loadDocument = useEffectEvent(() => countPages(uri).then(onLoad, onError));
  useEffect(() => {
    void loadDocument();
  }, [uri]);

  return (
    <View testID="pdf" style={style}>
      <iframe
        title={accessibilityLabel}
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
