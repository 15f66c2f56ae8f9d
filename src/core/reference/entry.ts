import * as v from 'valibot';

import { CATEGORIES } from '@/core/spare';

export const REFERENCE_GROUPS = ['filter', 'merv', 'bulb', 'battery'] as const;
export type ReferenceGroup = (typeof REFERENCE_GROUPS)[number];

const DRAWING_NAMES = [
  'screwBase',
  'bayonetBase',
  'pinBase',
  'loopBase',
  'twistLockBase',
  'tubeBase',
  'singlePinBase',
  'plugInBase',
  'wedgeBase',
  'pear',
  'candle',
  'flame',
  'globe',
  'straightSided',
  'reflector',
  'parabolic',
  'spotlight',
  'tubular',
  'tube',
  'ring',
  'capsule',
  'linear',
] as const;
export type DrawingName = (typeof DRAWING_NAMES)[number];

const text = v.pipe(v.string(), v.nonEmpty());
const optionalText = v.nullish(text, null);
const textList = v.optional(v.array(text), []);
const length = v.pipe(v.number(), v.gtValue(0));

/** One entry, after its family's shared fields are merged in. Unknown keys are rejected. */
export const entrySchema = v.strictObject({
  /** Stored in `Spare.referenceId`, so it must not change once released. */
  id: text,
  group: v.picklist(REFERENCE_GROUPS),
  subgroup: text,
  title: text,
  brand: optionalText,
  /** A few words for the collapsed row. */
  summary: optionalText,
  description: text,
  drawing: v.nullish(v.picklist(DRAWING_NAMES), null),
  /** Label and value pairs. Values are searched as keywords. */
  facts: v.optional(v.record(text, text), {}),

  nominal: optionalText,
  otherNominals: textList,
  actualIn: v.nullish(v.strictObject({ w: length, h: length, d: length }), null),
  /** For parts with two measures: length and diameter, or the sides of a thin panel. */
  actualSidesIn: v.nullish(v.strictTuple([length, length]), null),
  /** Diameter and height, or three sides. */
  dimensionsMm: v.nullish(v.pipe(v.array(length), v.minLength(2), v.maxLength(3)), null),
  /** The measure is unconfirmed, or was taken from another maker's equivalent. */
  isApproximate: v.optional(v.boolean(), false),
  /** False if no published source supports the entry. */
  isConfirmed: v.optional(v.boolean(), true),

  aliases: textList,
  unconfirmedAliases: textList,
  /** Searched like aliases, but not listed. */
  searchNames: textList,
  keywords: textList,
  /** Terms that rank an appliance bulb above an ordinary bulb with the same base. */
  applianceNames: textList,
  /** Never searched. */
  lookalikes: v.optional(v.array(v.strictObject({ name: text, reason: text })), []),

  typicalIntervalMonths: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(1)), null),
  intervalNote: optionalText,
  /** Null for read-only entries. */
  suggestedCategory: v.nullish(v.picklist(CATEGORIES), null),
  spareName: optionalText,
  /** Overrides the size or part that is derived from `brand`, `title` and `nominal`. */
  sizePart: optionalText,
});

export type ReferenceEntry = v.InferOutput<typeof entrySchema>;
