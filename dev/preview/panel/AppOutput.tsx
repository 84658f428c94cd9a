import type { ReactElement } from 'react';
import { updatePreviewState } from '../preview-state';
import { usePreviewState } from '../use-preview-state';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

/** Shows what a phone would present outside the app. */
export function AppOutput(): ReactElement {
  const { hasOpenedSystemSettings, notifications, sharedText } = usePreviewState();
  return (
    <>
      {hasOpenedSystemSettings && (
        <section className="row" role="status">
          The app opened the system settings. Change a permission above.
          <button onClick={() => updatePreviewState({ hasOpenedSystemSettings: false })}>
            Close
          </button>
        </section>
      )}
      {sharedText !== null && (
        <section>
          <div className="row">
            <h2>Shared text</h2>
            <button onClick={() => updatePreviewState({ sharedText: null })}>Close</button>
          </div>
          <pre>{sharedText}</pre>
        </section>
      )}
      <section>
        <h2>Scheduled notifications</h2>
        <p>{notifications.length === 0 ? 'None yet.' : 'Click one to tap it on the phone.'}</p>
        {notifications.map(({ id, timestamp, title, body }) => (
          <button
            key={id}
            className="notification"
            onClick={() => updatePreviewState({ hasPendingNotificationPress: true })}
          >
            <small>{TIME_FORMAT.format(timestamp)}</small>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </section>
    </>
  );
}
