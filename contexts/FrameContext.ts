import { createContext } from 'react';

/** Where a screen sits: pushed on the stack, above the tab bar, or as the second of two panes. */
export const FrameContext = createContext<'pushed' | 'tab' | 'pane'>('pushed');
