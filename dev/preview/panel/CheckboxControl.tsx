import type { ReactElement } from 'react';
import { updatePreviewState } from '../preview-state';
import { usePreviewState } from '../use-preview-state';

interface CheckboxControlProps {
  name: 'hasOcrFailure' | 'isOffline';
  label: string;
}

export function CheckboxControl({ name, label }: CheckboxControlProps): ReactElement {
  const state = usePreviewState();
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={state[name]}
        onChange={event => updatePreviewState({ [name]: event.target.checked })}
      />
    </label>
  );
}
