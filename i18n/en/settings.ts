import type { EVENT_CATALOG, EventName } from '@/data/analytics/eventCatalog';

/** A new event, or a new property of one, does not compile until it has a description. */
type EventDescriptions = {
  [Name in EventName]: Record<'title' | keyof (typeof EVENT_CATALOG)[Name], string>;
};

const events: EventDescriptions = {
  app_opened: { title: 'You open the app', platform: 'whether it’s on iOS, Android or the web' },
  style_searched: { title: 'You search the styles', resultCount: 'how many matched' },
  styles_filtered: {
    title: 'You filter the styles',
    flavorTags: 'the chosen flavors',
    origins: 'origins',
    familyIds: 'families',
    ranges: 'which sliders you moved',
    bookmarkedOnly: 'whether it’s bookmarked only',
    untastedOnly: 'or untasted only',
    hasQuery: 'whether you also searched',
    resultCount: 'how many matched',
  },
  style_viewed: { title: 'You open a style', styleId: 'which style', source: 'from which screen' },
  bookmark_changed: {
    title: 'You change a bookmark',
    styleId: 'which style',
    isBookmarked: 'added or removed',
  },
  entry_started: { title: 'You start logging a tasting', source: 'from which button' },
  entry_saved: {
    title: 'You save a tasting',
    styleId: 'its style',
    hasNote: 'whether it has a note',
  },
  entry_edited: { title: 'You edit a tasting', styleId: 'its style' },
  entry_deleted: { title: 'You delete a tasting' },
  entry_delete_undone: { title: 'You undo a delete' },
  journal_searched: { title: 'You search your journal', resultCount: 'how many matched' },
  journal_cleared: { title: 'You clear your journal' },
  import_finished: {
    title: 'You import a file',
    outcome: 'whether it worked',
    addedCount: 'how many rows were added',
    existingCount: 'already there',
    skippedCount: 'or skipped',
  },
  backup_created: {
    title: 'You back up or export',
    format: 'which kind of file',
    entryCount: 'how many tastings',
  },
  backup_restored: {
    title: 'You restore a backup',
    addedCount: 'how many tastings were added',
    updatedCount: 'how many were updated',
  },
  storage_fault: { title: 'Saving or loading goes wrong', kind: 'what kind of problem it was' },
  compare_viewed: { title: 'You compare styles', styleIds: 'which styles' },
  passport_viewed: { title: 'You open your Passport', stampCount: 'how many stamps you have' },
  stamp_earned: {
    title: 'You earn a stamp',
    familyId: 'which family',
    stampCount: 'how many stamps you have',
  },
  discover_viewed: { title: 'You open Discover' },
  story_viewed: { title: 'You read a story', storyId: 'which story' },
  guide_asked: {
    title: 'You ask the Guide',
    outcome: 'whether it answered or why not',
    includeNotes: 'whether notes were included',
  },
  note_shared: {
    title: 'You write or change a note',
    note: 'the whole note',
    styleId: 'the tasting’s style',
  },
};

export const settings = {
  title: 'Settings',
  display: {
    title: 'Display',
    temperature: 'Temperature',
    units: { C: '°C, Celsius', F: '°F, Fahrenheit' },
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  journal: {
    title: 'Your journal',
    backUp: 'Back up',
    lastBackup: 'Last backup: {{date}}',
    noBackup: 'No backup yet',
    uninstallWarning:
      'There’s no account: your data is lost if the app is uninstalled. Keep a backup off this phone.',
    restore: 'Restore',
    restoreHint: 'From a Hopstamp backup',
    import: 'Import',
    importHint: 'From Untappd or your own sheet',
    exportCsv: 'Export CSV',
    exportCsvHint: 'Your tastings as a spreadsheet',
  },
  clear: {
    action: 'Clear journal',
    title: 'Clear your journal?',
    warning: 'This can’t be undone. Only a backup can bring your tastings back.',
    removed: 'What goes',
    tastings_one: '1 tasting and any drafts',
    tastings_other: '{{count, number}} tastings and any drafts',
    allTastings: 'All tastings and drafts',
    stamps: 'Your Passport stamps',
    guide: 'Your Guide history',
    damagedData: 'Damaged data, which no backup holds',
    kept: 'What stays',
    bookmarksAndSettings: 'Your bookmarks and settings',
    guideQuota: 'Today’s count of Guide requests',
    backUpFirst: 'Back up first',
    cleared: 'Journal cleared',
    failed: 'Your journal couldn’t be cleared. Try again.',
  },
  consent: {
    title: 'Privacy',
    usageCounts: 'Share usage counts',
    usageCountsHint: 'Anonymous, and never what you write',
    noteText: 'Share note text',
    noteTextHint: 'Only notes you write from now on',
    noteTextDisabledHint: 'Needs usage counts',
  },
  privacy: {
    title: 'What leaves your phone',
    intro:
      'Your journal lives on this phone. What’s listed here goes only to Hopstamp’s own server, with the time and a random ID made for this install. There’s no account, no advertising and no third party.',
    noServer: {
      title: 'Nothing is sent',
      message:
        'This copy of Hopstamp has no server to talk to, so no usage counts, notes or Guide requests leave your phone.',
    },
    choices: 'Your choices',
    on: 'On',
    off: 'Off, not sent',
    counts: {
      title: 'Usage counts',
      summary:
        'Never a beer name, a brewery, a note or anything else you type. The server deletes them after {{months}} months.',
    },
    notes: {
      title: 'Note text',
      summary:
        'Only while you have it switched on, and never for an import or a restore. The server deletes each note after {{days}} days.',
    },
    guide: {
      title: 'The Guide',
      status: 'Only when you ask',
      summary:
        'The server uses your request and tastings to answer, and keeps neither. To count the daily limit, it keeps the date and an unreadable fingerprint of each request for {{days}} days. It never keeps your IP address.',
      request: 'Your request',
      requestDetail: 'What you typed, up to {{length}} characters',
      entriesOn: 'Your latest tastings (on)',
      entriesOff: 'Your latest tastings (off, not sent)',
      entriesDetail:
        'Up to {{entryCount}}, each with its beer name, style, rating and the first {{noteLength}} characters of its note. Change this in the Guide with “Include my journal notes”.',
      context: 'A few basics',
      contextDetail: 'Today’s date, a random ID for the request, the list of styles in the app',
    },
    noDetails: 'Only that it happened',
    events,
  },
  about: {
    title: 'About',
    row: 'About Hopstamp',
    version: 'Version {{version}}',
    credits: 'Credits',
    creditList: [
      {
        title: 'Style figures',
        detail:
          'Strength, bitterness and color follow the BJCP 2021 Style Guidelines. Session IPA follows the Brewers Association’s 2021 guidelines.',
      },
      {
        title: 'Food words',
        detail: 'The Guide’s food vocabulary draws on WordNet, by Princeton University.',
      },
      { title: 'Typeface', detail: 'Source Serif 4, under the SIL Open Font License.' },
      { title: 'Icons', detail: 'Ionicons, under the MIT License.' },
    ],
    responsibleDrinking: 'Responsible drinking',
    responsibleDrinkingText:
      'Hopstamp is for people of legal drinking age, and it rewards variety, never volume. A small pour or an alcohol-free version earns the same stamp.\n\nNever drink and drive, and skip alcohol if you’re pregnant or it doesn’t mix with your medication. If your drinking worries you, a doctor or a local helpline is a good place to start.',
  },
} as const;
