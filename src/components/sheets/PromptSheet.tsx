import type { ReactElement, ReactNode } from 'react';
import { type ButtonVariant, PillButton } from '../buttons/PillButton';
import { SheetContent } from './SheetContent';

export interface PromptAction<Choice> {
  choice: Choice;
  label: string;
  /** Defaults to `secondary`. */
  variant?: ButtonVariant;
}

export interface Prompt<Choice> {
  title: string;
  message: string;
  content?: ReactNode;
  actions: PromptAction<Choice>[];
}

interface PromptSheetProps<Choice> {
  prompt: Prompt<Choice>;
  onChoose(choice: NoInfer<Choice>): void;
}

export function PromptSheet<Choice extends string>({
  prompt,
  onChoose,
}: PromptSheetProps<Choice>): ReactElement {
  return (
    <SheetContent title={prompt.title} message={prompt.message}>
      {prompt.content}
      {prompt.actions.map(({ choice, label, variant = 'secondary' }) => (
        <PillButton key={choice} label={label} variant={variant} onPress={() => onChoose(choice)} />
      ))}
    </SheetContent>
  );
}
