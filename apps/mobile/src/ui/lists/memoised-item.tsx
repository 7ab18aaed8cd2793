import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode } from 'react';

interface ItemProps {
  children: ReactElement;
}

function hasEqualElement(
  { children: previous }: ItemProps,
  { children: next }: ItemProps,
): boolean {
  // A refetch keeps an item's identity only if its index is unchanged, so the comparison is deep.
  return (
    previous.type === next.type && replaceEqualDeep(previous.props, next.props) === previous.props
  );
}

/** Skips the render of a list item whose props are unchanged. An inline function is a changed prop. */
export const MemoisedItem = memo(function MemoisedItem({ children }: ItemProps): ReactNode {
  return children;
}, hasEqualElement);
