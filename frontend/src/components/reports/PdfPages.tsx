import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { useFinishDrawing } from './use-finish-drawing';

export interface PdfPagesProps {
  uri: string;
  onError(error: unknown): void;
}

const FIT_WIDTH = 0;

export default function PdfPages({ uri, onError }: PdfPagesProps): ReactNode {
  const noteDrawing = useFinishDrawing();
  return (
    <View
      style={styles.pages}
      onTouchStart={noteDrawing}
      onTouchEnd={noteDrawing}
      onTouchCancel={noteDrawing}
    >
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onError={onError}
        onLoadComplete={noteDrawing}
        onPageChanged={noteDrawing}
        onScaleChanged={noteDrawing}
        style={styles.pages}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
