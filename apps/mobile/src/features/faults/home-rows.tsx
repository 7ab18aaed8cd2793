import type { HomeFaults } from '@brf/contract/faults';
import type { ReactNode } from 'react';

export function FaultsHomeRows(_props: { faults: HomeFaults }): ReactNode {
  return null;
}
