import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';
import { Card } from '@/components/ui/Card';
import type { Pdf } from '@/services/export/pdf';

/** The HTML that was printed: Android's web view cannot show a PDF. */
export function Preview({ pdf }: { pdf: Pdf }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Card className="overflow-hidden" style={{ height: height * 0.65 }}>
      <WebView
        aria-label={t('export.preview')}
        source={{ html: pdf.html! }}
        originWhitelist={['about:*']}
        javaScriptEnabled={false}
        textZoom={100}
        nestedScrollEnabled
      />
    </Card>
  );
}
