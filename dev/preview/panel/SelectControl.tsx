import type { ReactElement } from 'react';
import { type PreviewControls, updatePreviewState } from '../preview-state';
import { usePreviewState } from '../use-preview-state';

type ControlName = Exclude<keyof PreviewControls, 'imageFile' | 'hasOcrFailure' | 'isOffline'>;

interface SelectControlProps<Name extends ControlName> {
  name: Name;
  label: string;
  optionLabels: Record<PreviewControls[Name], string>;
}

export function SelectControl<Name extends ControlName>({
  name,
  label,
  optionLabels,
}: SelectControlProps<Name>): ReactElement {
  const state = usePreviewState();
  return (
    <label className="row">
      {label}
      <select
        value={state[name]}
        onChange={event => updatePreviewState({ [name]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
