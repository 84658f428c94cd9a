/** The pad fills its parent and has a transparent background. A new `key` clears it. */
export interface SignaturePadProps {
  penColor: string;
  onStrokeStart(): void;
  onStrokeEnd(): void;
  /** Receives the whole signature after each stroke, as base64 PNG without a `data:` prefix. */
  onChange(signaturePng: string): void;
}
