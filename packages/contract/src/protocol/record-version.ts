import { z } from 'zod';

/** Counts the saves of a record that several people can edit. An update names the version that it read. */
export const versionSchema = z.int32().min(0);

/** The version of settings that have no row yet. */
export const UNSAVED_VERSION = 0;

export const FIRST_VERSION = 1;
