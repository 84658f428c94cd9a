/** Well within the server's limits for a signature. */
const MAX_WIDTH_PIXELS = 2000;
const MAX_HEIGHT_PIXELS = 1000;

/**
 * The WebView's page: a transparent canvas without the library's buttons. `libraryScript` sizes the
 * canvas by `devicePixelRatio`, so the page lowers that ratio where the PNG would exceed the limits.
 * It does not end a cancelled stroke, which would leave the parent's scrolling disabled.
 */
export function buildSignaturePage(libraryScript: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>
  body { -webkit-user-select: none; user-select: none; }
  canvas {
    position: fixed;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    max-width: ${MAX_WIDTH_PIXELS}px;
    max-height: ${MAX_HEIGHT_PIXELS}px;
  }
</style>
<div id="signature-pad"><canvas></canvas></div>
<script>
  const screenPixelRatio = window.devicePixelRatio;
  Object.defineProperty(window, 'devicePixelRatio', {
    get: () =>
      Math.min(screenPixelRatio, ${MAX_WIDTH_PIXELS} / innerWidth, ${MAX_HEIGHT_PIXELS} / innerHeight),
  });

  let lastPointerEvent;
  for (const eventType of ['pointerdown', 'pointermove']) {
    document.addEventListener(eventType, event => { lastPointerEvent = event; });
  }
  document.addEventListener('pointercancel', () => {
    const { clientX, clientY } = lastPointerEvent;
    document.dispatchEvent(new PointerEvent('pointerup', { clientX, clientY }));
  });
</script>
<script>${libraryScript}</script>`;
}
