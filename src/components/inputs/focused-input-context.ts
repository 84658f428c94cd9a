import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** An input reports itself on focus, and null on blur, for `ScrollContent` to keep it visible. */
export const FocusedInputContext = createContext<(input: HostInstance | null) => void>(() => {});
