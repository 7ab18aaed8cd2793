import { useLinkTo } from '@react-navigation/native';
import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context.ts';

/** Returns false, and shows the reason in a toast, if the screen at `path` is unavailable. */
export type PathGuard = (path: string) => boolean;

export const PathGuardContext = createContext<PathGuard | null>(null);

/** Returns a function that opens the screen at a link path from the server. */
export function useOpenPath(): (path: string) => void {
  const linkTo = useLinkTo();
  const guardPath = useRequiredContext(PathGuardContext, 'PathGuardContext');
  return (path) => {
    if (guardPath(path)) {
      linkTo(`/${path}`);
    }
  };
}
