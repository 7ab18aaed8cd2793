import { useRef, useState } from 'react';
import { useFeedback } from '../feedback/use-feedback.ts';

/** An event handler. Controls await its result and show what it throws. */
export type Action<Arguments extends unknown[] = []> = (...actionArguments: Arguments) => unknown;

interface ActionState<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/** Ignores calls while `action` is pending, so a double tap runs it once. By default an error becomes a toast. */
export function useAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
  onError?: (error: unknown) => void,
): ActionState<Arguments> {
  const { showError } = useFeedback();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function executeAction(actionArguments: Arguments): Promise<void> {
    isPendingRef.current = true;
    try {
      const result = action(...actionArguments);
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      (onError ?? showError)(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  function runAction(...actionArguments: Arguments): void {
    if (!isPendingRef.current) {
      void executeAction(actionArguments);
    }
  }
  return { runAction, isPending };
}
