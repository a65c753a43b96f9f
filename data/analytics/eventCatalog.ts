import { FAMILY_IDS } from '@/content/families';
import { FLAVOR_TAGS } from '@/content/flavors';
import { ORIGINS } from '@/content/origins';
import type { StoryId } from '@/content/stories';
import { STYLE_IDS } from '@/content/styleIds';

export type PropertySchema =
  | { type: 'count' | 'boolean' | 'storyId' | 'noteText' }
  | { type: 'enum' | 'nullableEnum' | 'enumList'; values: readonly string[] };

const COUNT = { type: 'count' } as const;
const BOOLEAN = { type: 'boolean' } as const;
const STYLE_ID = { type: 'enum', values: STYLE_IDS } as const;
const NULLABLE_STYLE_ID = { type: 'nullableEnum', values: STYLE_IDS } as const;

/** The only event with free text. It is sent only while `contentAnalyticsEnabled` is true. */
export const NOTE_EVENT_NAME = 'note_shared';

/** Every analytics event and its properties. The app and the server share this definition. */
export const EVENT_CATALOG = {
  app_opened: { platform: { type: 'enum', values: ['ios', 'android', 'web'] } },
  style_searched: { resultCount: COUNT },
  styles_filtered: {
    flavorTags: { type: 'enumList', values: FLAVOR_TAGS },
    origins: { type: 'enumList', values: ORIGINS },
    familyIds: { type: 'enumList', values: FAMILY_IDS },
    ranges: { type: 'enumList', values: ['abv', 'ibu', 'srm'] },
    bookmarkedOnly: BOOLEAN,
    untastedOnly: BOOLEAN,
    hasQuery: BOOLEAN,
    resultCount: COUNT,
  },
  style_viewed: {
    styleId: STYLE_ID,
    source: {
      type: 'enum',
      values: ['list', 'nearby', 'drink_next', 'compare', 'passport', 'story', 'guide', 'link'],
    },
  },
  bookmark_changed: { styleId: STYLE_ID, isBookmarked: BOOLEAN },
  entry_started: {
    source: { type: 'enum', values: ['journal', 'style', 'log_again', 'add_another'] },
  },
  entry_saved: { styleId: NULLABLE_STYLE_ID, hasNote: BOOLEAN },
  entry_edited: { styleId: NULLABLE_STYLE_ID },
  entry_deleted: {},
  entry_delete_undone: {},
  journal_searched: { resultCount: COUNT },
  journal_cleared: {},
  import_finished: {
    outcome: { type: 'enum', values: ['complete', 'partial', 'rejected'] },
    addedCount: COUNT,
    existingCount: COUNT,
    skippedCount: COUNT,
  },
  backup_created: { format: { type: 'enum', values: ['json', 'csv'] }, entryCount: COUNT },
  backup_restored: { addedCount: COUNT, updatedCount: COUNT },
  storage_fault: {
    kind: {
      type: 'enum',
      values: ['read_failed', 'write_failed', 'damaged_data', 'newer_version'],
    },
  },
  compare_viewed: { styleIds: { type: 'enumList', values: STYLE_IDS } },
  passport_viewed: { stampCount: COUNT },
  stamp_earned: { familyId: { type: 'enum', values: FAMILY_IDS }, stampCount: COUNT },
  discover_viewed: {},
  story_viewed: { storyId: { type: 'storyId' } },
  guide_asked: {
    outcome: {
      type: 'enum',
      values: [
        'answered',
        'no_match',
        'declined',
        'limit_reached',
        'offline',
        'timeout',
        'server_error',
      ],
    },
    includeNotes: BOOLEAN,
  },
  [NOTE_EVENT_NAME]: { styleId: NULLABLE_STYLE_ID, note: { type: 'noteText' } },
} as const satisfies Record<string, Record<string, PropertySchema>>;

export type EventName = keyof typeof EVENT_CATALOG;

type EnumValue<Schema> = Schema extends { values: readonly (infer Value)[] } ? Value : never;

type PropertyValue<Schema> = Schema extends PropertySchema
  ? {
      count: number;
      boolean: boolean;
      storyId: StoryId;
      noteText: string;
      enum: EnumValue<Schema>;
      nullableEnum: EnumValue<Schema> | null;
      enumList: readonly EnumValue<Schema>[];
    }[Schema['type']]
  : never;

type PropertyValues<Schemas> = keyof Schemas extends never
  ? Record<string, never>
  : { [Key in keyof Schemas]: PropertyValue<Schemas[Key]> };

export type EventProps<Name extends EventName> = PropertyValues<(typeof EVENT_CATALOG)[Name]>;

export type TrackEvent = <Name extends EventName>(event: Name, props: EventProps<Name>) => void;

/** The names of the events that have a property which accepts an arbitrary string. */
type FreeTextEventName = {
  [Name in EventName]: string extends FlatArray<EventProps<Name>[keyof EventProps<Name>], 1>
    ? Name
    : never;
}[EventName];

type CountEventName = Exclude<EventName, typeof NOTE_EVENT_NAME>;

/** Its type is `never`, which fails to compile, if a count event gains a free-text property. */
export const EVENT_NAMES: [FreeTextEventName & CountEventName] extends [never]
  ? readonly EventName[]
  : never = Object.keys(EVENT_CATALOG) as EventName[];
