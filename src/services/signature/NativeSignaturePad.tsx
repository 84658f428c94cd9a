import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useManualGesture,
} from 'react-native-gesture-handler';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { buildSignaturePage } from './native-signature-page';
import type { SignaturePadProps } from './signature-pad';

const PNG_DATA_URI_PREFIX = 'data:image/png;base64,';
const BACKGROUND_COLOR = 'transparent';

export function NativeSignaturePad({
  penColor,
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  // The gesture only observes. It reports a touch without the round trip through the WebView's
  // process that onBegin needs, during which a fast stroke can start to scroll the parent.
  const touchGesture = useManualGesture({
    enabled: isLoaded,
    onTouchesDown: () => onStrokeStart(),
    // A touch that draws nothing is followed by no onEnd.
    onTouchesUp: () => onStrokeEnd(),
  });

  function handleStrokeEnd(): void {
    canvasRef.current?.readSignature();
    onStrokeEnd();
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={touchGesture}>
        <View collapsable={false} style={styles.surface}>
          <SignatureCanvas
            ref={canvasRef}
            customHtml={buildSignaturePage}
            penColor={penColor}
            minWidth={1}
            minDistance={2}
            // On Android this stops the parent ScrollView from intercepting a stroke.
            nestedScrollEnabled
            webviewContainerStyle={styles.surface}
            webviewProps={{ cacheEnabled: false, incognito: true, startInLoadingState: false }}
            loadingOverlayProps={{ activityIndicatorProps: { color: penColor } }}
            onLoadEnd={() => setIsLoaded(true)}
            onEnd={handleStrokeEnd}
            onOK={dataUri => onChange(dataUri.slice(PNG_DATA_URI_PREFIX.length))}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: BACKGROUND_COLOR },
});
