import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A local URI from `FileCache`. */
  uri: string;
  accessibilityLabel: string;
  onLoad?: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
