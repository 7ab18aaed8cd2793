import { z } from 'zod';

export const APP_VERSION_HEADER = 'x-app-version';

export const appVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'Expected MAJOR.MINOR.PATCH');
