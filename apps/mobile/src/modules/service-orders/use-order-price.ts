import { ApiError } from '@brf/contract/errors';
import type { ServiceOffer } from '@brf/contract/modules/service-orders';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  computeLabourOre,
  computeServicePrice,
  servicePriceSchema,
  type ServicePrice,
} from '@brf/contract/values/tax-deduction';
import { useState } from 'react';

interface OrderPrice {
  /** Null if the supplier quotes the work. */
  price: ServicePrice | null;
  isCorrected: boolean;
  /** Adopts the price in a SERVICE_PRICE_CHANGED error, and ignores any other error. */
  correctPrice: (error: unknown) => void;
}

/** Assumes an unused yearly limit, which only the server can check, until the server corrects it. */
export function useOrderPrice(
  { service, taxDeductionPeriods }: Omit<Known<ServiceOffer>, 'supplier'>,
  date: string,
): OrderPrice {
  const { priceOre: grossOre, labourPercent, deductionType } = service;
  const [correctedPrices, setCorrectedPrices] = useState<
    Partial<Record<typeof deductionType, ServicePrice>>
  >({});
  const correctedPrice = correctedPrices[deductionType];

  function correctPrice(error: unknown): void {
    if (error instanceof ApiError && error.code === 'SERVICE_PRICE_CHANGED') {
      setCorrectedPrices({ [deductionType]: servicePriceSchema.safeParse(error.details).data });
    }
  }

  if (grossOre === null) {
    return { price: null, isCorrected: false, correctPrice };
  }
  const labourOre = computeLabourOre(grossOre, labourPercent);
  return {
    price:
      correctedPrice ??
      computeServicePrice(taxDeductionPeriods, { deductionType, grossOre, labourOre, date }),
    isCorrected: correctedPrice !== undefined,
    correctPrice,
  };
}
