import * as v from 'valibot';

import { LIBRARY_FILTERS, LIBRARY_SORTS } from '@/core/library';

const settingsSchema = v.object({
  libraryFilter: v.fallback(v.picklist(LIBRARY_FILTERS), 'active'),
  librarySort: v.fallback(v.picklist(LIBRARY_SORTS), 'name'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** A missing or unrecognized value becomes its default. */
export function parseSettings(storedValues: Record<string, string>): Settings {
  return v.parse(settingsSchema, storedValues);
}
