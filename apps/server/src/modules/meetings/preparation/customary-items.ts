import type { MeetingFields } from '@brf/contract/modules/meetings';

const OPENING_ITEMS = [
  'Stämman öppnas',
  'Val av ordförande och protokollförare',
  'Godkännande av röstlängd',
  'Val av justerare och rösträknare',
  'Fråga om kallelsen har skett i rätt ordning',
  'Godkännande av dagordning',
];
const CLOSING_ITEM = 'Stämman avslutas';

/** In Swedish, the language of the notice and the minutes. */
export const CUSTOMARY_ITEMS: Record<MeetingFields['kind'], string[]> = {
  ordinary: [
    ...OPENING_ITEMS,
    'Styrelsens årsredovisning',
    'Revisorernas berättelse',
    'Fastställande av resultat- och balansräkning',
    'Beslut om resultatdisposition',
    'Fråga om ansvarsfrihet för styrelsen',
    'Arvoden till styrelse och revisorer',
    'Val av styrelseledamöter och suppleanter',
    'Val av revisorer',
    'Val av valberedning',
    CLOSING_ITEM,
  ],
  extra: [...OPENING_ITEMS, CLOSING_ITEM],
};
