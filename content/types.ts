import type { FamilyId } from './families';
import type { FlavorTag } from './flavors';
import type { GlassId } from './glasses';
import type { Origin } from './origins';
import type { StyleId } from './styleIds';

export type TasteTrait =
  | 'sweetness'
  | 'bitterness'
  | 'sourness'
  | 'body'
  | 'carbonation'
  | 'malt'
  | 'roast'
  | 'hopAroma'
  | 'fruit'
  | 'spice'
  | 'smoke'
  | 'funk';

export type Style = {
  id: StyleId;
  name: string;
  familyId: FamilyId;
  originCountry: Origin;
  /** One sentence on how the style tastes. */
  summary: string;
  /** 120 to 200 words. Paragraphs are separated by a blank line. */
  story: string;
  /** Other names for this same style. */
  aliases: readonly string[];
  /** Styles outside the catalog for which this style is the nearest match. */
  closestTo: readonly string[];
  /** 2 to 4 well-known commercial beers. */
  examples: readonly string[];
  /** Lowercase free text, most prominent first. */
  aromaTags: readonly string[];
  /** 3 to 6 tags, most prominent first. */
  flavorTags: readonly FlavorTag[];
  /** Perceived intensity, from 0 (absent) to 5 (the most in the catalog). */
  traits: Record<TasteTrait, number>;
  abvMin: number;
  abvMax: number;
  ibuMin: number;
  ibuMax: number;
  srmMin: number;
  srmMax: number;
  serveTempMinC: number;
  serveTempMaxC: number;
  glass: GlassId;
  /** Dishes in sentence case, the classic pairing first. */
  pairings: readonly string[];
  /** 3 to 5 styles, nearest first, at least one from another family. */
  nearbyStyleIds: readonly StyleId[];
  imageKey: StyleId;
};

export type PairingImageKey =
  | 'pairing-cheese'
  | 'pairing-chili'
  | 'pairing-shellfish'
  | 'pairing-grill'
  | 'pairing-chocolate'
  | 'pairing-pizza'
  | 'pairing-fried'
  | 'pairing-salad'
  | 'pairing-sushi'
  | 'pairing-stew'
  | 'pairing-sausage'
  | 'pairing-fruit-dessert';

export type ImageKey = StyleId | PairingImageKey;

type StoryBase = {
  id: string;
  title: string;
  /** One sentence shown on the story's card. */
  summary: string;
  /** Paragraphs are separated by a blank line. */
  body: string;
  /** The main subject first. */
  styleIds: readonly StyleId[];
  imageKey: ImageKey;
};

/** `weekStart` is a Monday, as YYYY-MM-DD. */
export type WeeklyStory = StoryBase & { kind: 'style'; weekStart: string };
export type OriginNote = StoryBase & { kind: 'origin'; origin: Origin };
export type PairingNote = StoryBase & { kind: 'pairing' };
