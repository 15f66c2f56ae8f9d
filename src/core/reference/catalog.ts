import * as v from 'valibot';

import { entrySchema, type ReferenceEntry } from '@/core/reference/entry';

const keywordsSchema = v.optional(v.array(v.string()), []);

/** Declares only the fields that are combined. `entrySchema` validates the merged result. */
const familySchema = v.strictObject({
  shared: v.looseObject({
    /** Appended to each entry's description. */
    guidance: v.string(),
    keywords: keywordsSchema,
    /** If set, each entry lists the family's other entries of its brand as look-alikes. */
    sameBrandLookalikeReason: v.optional(v.string()),
  }),
  entries: v.array(
    v.looseObject({ description: v.optional(v.string()), keywords: keywordsSchema }),
  ),
});
const filesSchema = v.pipe(v.array(v.pipe(v.array(familySchema), v.nonEmpty())), v.nonEmpty());

type Family = v.InferOutput<typeof familySchema>;
type CatalogResult =
  { isValid: true; entries: ReferenceEntry[] } | { isValid: false; error: string };

/** `files` is the parsed content of each reference JSON file, in display order. */
export function parseCatalog(files: unknown): CatalogResult {
  try {
    return { isValid: true, entries: v.parse(filesSchema, files).flat().flatMap(parseFamily) };
  } catch (error) {
    if (!v.isValiError(error)) throw error;
    return { isValid: false, error: v.summarize(error.issues) };
  }
}

function parseFamily(family: Family): ReferenceEntry[] {
  const { guidance, sameBrandLookalikeReason, ...defaults } = family.shared;
  const entries = family.entries.map((entry) =>
    v.parse(entrySchema, {
      ...defaults,
      ...entry,
      description: entry.description ? `${entry.description} ${guidance}` : guidance,
      keywords: [...defaults.keywords, ...entry.keywords],
    }),
  );
  if (!sameBrandLookalikeReason) return entries;

  return entries.map((entry) => {
    const siblings = entries.filter((other) => other !== entry && other.brand === entry.brand);
    if (siblings.length === 0) return entry;
    const name = siblings.map((sibling) => sibling.title).join(', ');
    return {
      ...entry,
      lookalikes: [...entry.lookalikes, { name, reason: sameBrandLookalikeReason }],
    };
  });
}
