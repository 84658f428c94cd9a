import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { useManualGesture } from 'react-native-gesture-handler';
import { WebView } from 'react-native-webview';
import { NativeSignaturePad } from '../../src/services/signature/NativeSignaturePad';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: ({ children }) => children,
  GestureHandlerRootView: ({ children }) => children,
  useManualGesture: jest.fn(),
}));

const getWebViewProps = () => WebView.mock.lastCall[0];
const getGestureConfig = () => useManualGesture.mock.lastCall[0];
const postPageMessage = data => getWebViewProps().onMessage({ nativeEvent: { data } });

async function renderPad() {
  const injectJavaScript = jest.fn();
  WebView.mockImplementation(function MockWebView({ ref }) {
    useImperativeHandle(ref, () => ({ injectJavaScript }));
    return null;
  });
  const callbacks = { onStrokeStart: jest.fn(), onStrokeEnd: jest.fn(), onChange: jest.fn() };
  await render(<NativeSignaturePad penColor="#111111" {...callbacks} />);
  return { ...callbacks, injectJavaScript };
}

it("shows none of the library's buttons", async () => {
  await renderPad();

  expect(getWebViewProps().source.html).not.toContain('<button');
});

it('observes touches only after the page has loaded', async () => {
  await renderPad();
  expect(getGestureConfig().enabled).toBe(false);

  await act(async () => getWebViewProps().onLoadEnd());

  expect(getGestureConfig().enabled).toBe(true);
});

it('reports the start of a stroke on touch', async () => {
  const { onStrokeStart } = await renderPad();

  getGestureConfig().onTouchesDown();

  expect(onStrokeStart).toHaveBeenCalledTimes(1);
});

it('reports the end of a touch that draws nothing', async () => {
  const { onStrokeEnd } = await renderPad();

  getGestureConfig().onTouchesUp();

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('reports the end of a stroke', async () => {
  const { onStrokeEnd } = await renderPad();

  postPageMessage('END');

  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('exports the signature after a stroke', async () => {
  const { injectJavaScript } = await renderPad();

  postPageMessage('END');

  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
});

it('reports the PNG without its data URI prefix', async () => {
  const { onChange } = await renderPad();

  postPageMessage('data:image/png;base64,iVBORw0KGgo=');

  expect(onChange).toHaveBeenCalledWith('iVBORw0KGgo=');
});
