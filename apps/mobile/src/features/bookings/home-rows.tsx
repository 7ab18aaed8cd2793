import type { HomeBookings } from '@brf/contract/bookings';
import type { ReactNode } from 'react';

export function BookingsHomeRows(_props: { bookings: HomeBookings }): ReactNode {
  return null;
}
