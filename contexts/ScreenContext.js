import { createContext } from 'react';

/** 'employee' or 'admin' inside that tab navigator, null on any other screen. */
export const WorkspaceContext = createContext(null);

/** The height, in points, that system bars cover at the bottom of a screen's scrolling content. */
export const BottomInsetContext = createContext(0);

/** A function that keeps a focused field's view visible, and returns the function that stops it. */
export const RegisterFieldContext = createContext(null);

/** The `overflowProps` of `useOverflow`, for the scroll view above a screen's footer. */
export const OverflowPropsContext = createContext(null);
