import type { Block } from '../../infrastructure/pdf/printed-document.ts';

const BLANK_LINE = '_'.repeat(50);

/** Returns a labelled line to fill in by hand for each of `labels`. */
export function createBlankLines(labels: string[]): Block[] {
  return labels.flatMap((label): Block[] => [
    { type: 'subheading', text: label },
    { type: 'paragraph', text: BLANK_LINE },
  ]);
}
