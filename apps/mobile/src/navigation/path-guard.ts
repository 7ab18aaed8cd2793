import { createContext } from 'react';

/** Returns false, and shows the reason in a toast, if the screen at `path` is unavailable. */
export type PathGuard = (path: string) => boolean;

export const PathGuardContext = createContext<PathGuard | null>(null);
