import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { DesktopPage } from './panel/DesktopPage';
import { createPreviewServices } from './services/preview-services';

// A wide window loads this page again in a phone-sized iframe. There, modals and
// useWindowDimensions() measure the phone instead of the browser window.
const wideWindowQuery = window.matchMedia('(min-width: 800px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

createRoot(document.getElementById('root')!).render(
  wideWindowQuery.matches ? <DesktopPage /> : <App services={createPreviewServices()} />,
);
