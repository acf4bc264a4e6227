import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfPagesProps {
  uri: string;
  onError(error: unknown): void;
}

const FIT_WIDTH = 0;

export default function PdfPages({ uri, onError }: PdfPagesProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
