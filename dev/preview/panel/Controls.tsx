import type { ReactElement } from 'react';
import { CheckboxControl } from './CheckboxControl';
import { ImageFileControl } from './ImageFileControl';
import { SelectControl } from './SelectControl';

const PERMISSION_LABELS = {
  undetermined: 'Granted when asked',
  granted: 'Granted',
  denied: 'Denied',
};

export function Controls(): ReactElement {
  return (
    <>
      <section>
        <h2>Camera</h2>
        <SelectControl
          name="specimen"
          label="Specimen"
          optionLabels={{
            automatic: 'Valid card or expired passport',
            valid_card: 'Valid card (Rossi)',
            tax_code_mismatch_card: 'Wrong tax code (Marino)',
            minor_card: 'Minor’s card (Conti)',
            expired_passport: 'Expired passport (Ferrari)',
            renewed_passport: 'New passport (Ferrari)',
          }}
        />
        <SelectControl
          name="cameraSide"
          label="Side in view"
          optionLabels={{
            requested: 'As the app asks',
            front: 'Front',
            back: 'Back',
            blank: 'Blank desk',
          }}
        />
        <ImageFileControl />
        <SelectControl
          name="cameraFailure"
          label="Camera failure"
          optionLabels={{ none: 'None', session: 'Does not start', capture: 'Shutter fails' }}
        />
        <CheckboxControl name="hasOcrFailure" label="Text recognition fails" />
      </section>
      <section>
        <h2>Phone</h2>
        <SelectControl
          name="cameraPermission"
          label="Camera access"
          optionLabels={PERMISSION_LABELS}
        />
        <SelectControl
          name="notificationPermission"
          label="Notifications"
          optionLabels={PERMISSION_LABELS}
        />
        <SelectControl
          name="billingOutcome"
          label="Store"
          optionLabels={{
            success: 'Purchase succeeds',
            cancel: 'Purchase is cancelled',
            failure: 'Unreachable',
          }}
        />
        <CheckboxControl name="isOffline" label="Offline" />
      </section>
    </>
  );
}
