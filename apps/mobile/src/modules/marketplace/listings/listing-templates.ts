import type { Listing, ListingType } from '@brf/contract/modules/marketplace';
import Armchair from 'lucide-react-native/icons/armchair';
import Drill from 'lucide-react-native/icons/drill';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { IconSource } from '../../../ui/content/icon.tsx';

export const listingTypeIcons: Record<Listing['type'], IconSource> = {
  unknown: Tag,
  sell: Tag,
  lend: Handshake,
  give: Gift,
  purchase_request: Search,
};

export const listingTemplateNames = ['furniture', 'tool', 'purchaseRequest', 'blank'] as const;
export type ListingTemplate = (typeof listingTemplateNames)[number];

export const listingTemplates: Record<ListingTemplate, { type: ListingType; icon: IconSource }> = {
  furniture: { type: 'sell', icon: Armchair },
  tool: { type: 'lend', icon: Drill },
  purchaseRequest: { type: 'purchase_request', icon: Search },
  blank: { type: 'give', icon: FilePlus },
};

/** Removes the template's prompts that have no answer, such as "Condition:". */
export function removeEmptyPrompts(description: string, templateText: string): string {
  const prompts = templateText.split('\n').map((line) => line.trim());
  return description
    .split('\n')
    .filter((line) => line === '' || !prompts.includes(line.trim()))
    .join('\n');
}
