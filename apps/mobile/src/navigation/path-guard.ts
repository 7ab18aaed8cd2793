import { createContext } from 'react';

/** Returns false, and tells the user why, if `path` leads to a screen that is unavailable. */
export type PathGuard = (path: string) => boolean;

export const PathGuardContext = createContext<PathGuard | null>(null);
