import { z } from 'zod';

export type BookingsTopic = 'bookings';

export const bookingsErrors = {} as const;

export const bookingsAuditActions = [] as const;

export const homeBookingsSchema = z.null();
export type HomeBookings = z.infer<typeof homeBookingsSchema>;
