import { useEffect, useMemo, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { InvoicePdf } from '@/hooks/useInvoicePdf';
import type { DownloadedFile } from '@/services/documents';
import { LoadingState } from '../kit/LoadingState';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { loadPdfPages } from './load-pdf-pages';

const A4 = 210 / 297;
const ENLARGED_WIDTH = 840;
const WEB_VIEW = { scrollEnabled: false, style: { flex: 1 } };

const toBase64 = (bytes: Uint8Array) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

function NoPreview({ message, onRetry }: { message: string; onRetry: () => void }) {
  return (
    <Notice
      kind="warning"
      title="No preview"
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function Paper({ file, onRetry }: { file: DownloadedFile; onRetry: () => void }) {
  const [viewer, setViewer] = useState<Awaited<ReturnType<typeof loadPdfPages>>>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [failed, setFailed] = useState(false);
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const base64 = useMemo(() => toBase64(file.bytes), [file]);

  useEffect(() => {
    loadPdfPages().then(setViewer, () => setFailed(true));
  }, []);

  if (failed)
    return <NoPreview message="The PDF cannot be shown here. You can still share it." onRetry={onRetry} />;
  return (
    <View className="gap-2">
      <View
        className="overflow-hidden rounded-field bg-card"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <ScrollView horizontal scrollEnabled={enlarged}>
          <Pressable
            role="button"
            aria-label={`Preview of ${file.name}`}
            aria-expanded={enlarged}
            aria-busy={!aspectRatio}
            onPress={() => setEnlarged(!enlarged)}
            className="active:opacity-90"
          >
            <View
              className="pointer-events-none"
              style={{
                width: enlarged ? Math.max(width, ENLARGED_WIDTH) : width,
                aspectRatio: aspectRatio ?? A4,
              }}
            >
              {viewer && (
                <viewer.default
                  name={file.name}
                  base64={base64}
                  onDrawn={async (ratio) => setAspectRatio(ratio)}
                  onFailed={async () => setFailed(true)}
                  dom={WEB_VIEW}
                />
              )}
            </View>
          </Pressable>
        </ScrollView>
        {!aspectRatio && (
          <View className="absolute inset-0 bg-card">
            <LoadingState label="Opening the PDF" />
          </View>
        )}
      </View>
      <Text variant="caption" className="text-center">
        {enlarged ? 'Tap the page to see all of it.' : 'Tap the page to enlarge it.'}
      </Text>
    </View>
  );
}

export function PdfPreview({ pdf: { file, error, retry } }: { pdf: InvoicePdf }) {
  if (error) return <NoPreview message={error.message} onRetry={retry} />;
  return file ? (
    <Paper key={file.name} file={file} onRetry={retry} />
  ) : (
    <LoadingState label="Opening the PDF" />
  );
}
