import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

/** An input records itself here while focused, for the enclosing `ScrollContent` to reveal. */
export const FocusedInputContext = createContext<RefObject<HostInstance | null>>({ current: null });
