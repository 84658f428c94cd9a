import type { ReactElement } from 'react';
import { DEFAULT_CONTROLS, updatePreviewState } from '../preview-state';
import { AppOutput } from './AppOutput';
import { Controls } from './Controls';
import './desktop-page.css';

export function DesktopPage(): ReactElement {
  return (
    <div className="desktop-page">
      <iframe className="phone" title="Iscrivo" src="?framed" />
      <aside className="panel" aria-label="Preview controls">
        <header>
          <div>
            <h1>Iscrivo preview</h1>
            <p>The app and its server are real. The phone around them is simulated.</p>
          </div>
          <button onClick={() => updatePreviewState(DEFAULT_CONTROLS)}>Reset</button>
        </header>
        <Controls />
        <AppOutput />
      </aside>
    </div>
  );
}
