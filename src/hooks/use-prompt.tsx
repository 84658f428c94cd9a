import { type Prompt, PromptSheet } from '../components/sheets/PromptSheet';
import { useSheet } from './use-sheet';

type ShowPrompt = <Choice extends string>(prompt: Prompt<Choice>) => Promise<Choice | undefined>;

export function usePrompt(): ShowPrompt {
  const showSheet = useSheet();
  return <Choice extends string>(prompt: Prompt<Choice>) =>
    showSheet<Choice>(close => <PromptSheet prompt={prompt} onChoose={close} />);
}
