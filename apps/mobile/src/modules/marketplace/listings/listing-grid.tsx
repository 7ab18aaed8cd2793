import type { ListingSummary } from '@brf/contract/modules/marketplace';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, type PagedQueryState } from '../../../ui/lists/paged-list.tsx';
import { ListingTile } from './listing-tile.tsx';
import { TemplateSheet } from './template-sheet.tsx';

interface ListingGridProps {
  query: PagedQueryState<ListingSummary>;
  isFiltered?: boolean;
}

export function ListingGrid({ query, isFiltered }: ListingGridProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PagedList
        query={query}
        layout="grid"
        hasStatelessItems
        renderItem={(listing) => <ListingTile listing={listing} />}
        isFiltered={isFiltered}
        empty={{
          icon: Tag,
          title: t('marketplace.noListings'),
          message: t('marketplace.noListingsHint'),
        }}
        floatingAction={{
          label: t('marketplace.newListing'),
          icon: Plus,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <TemplateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
