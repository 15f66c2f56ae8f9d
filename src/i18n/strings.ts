import type { CalendarDate } from '@/core/calendar';

// A calendar date parses as UTC midnight, so it must also be formatted in UTC.
const dateFormat = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** All user-facing copy, grouped by screen. The reference's own text is in assets/reference. */
export const strings = {
  common: {
    appName: 'Sparekeep',
    cancel: 'Cancel',
    save: 'Save',
    done: 'Done',
    retry: 'Retry',
    undo: 'Undo',
    notSet: 'Not set',
    addSpare: 'Add a spare',
    browseReference: 'Browse reference',
    saveFailed:
      'Couldn’t save, so nothing was changed. Check your phone’s free space and try again.',
    formatDate: (date: CalendarDate): string => dateFormat.format(new Date(date)),
    formatDetails: (...details: (string | null)[]): string => details.filter(Boolean).join(' · '),
  },
  search: {
    clear: 'Clear search',
    formatTooLong: (limit: number): string => `Only the first ${limit} characters are searched.`,
  },
  tabs: {
    dashboard: 'Dashboard',
    library: 'Library',
    reference: 'Reference',
    export: 'Export',
  },
  categories: {
    hvac_filter: 'HVAC filter',
    water_filter: 'Water filter',
    fridge_filter: 'Fridge filter',
    hood_filter: 'Range hood filter',
    bulb: 'Bulb',
    battery: 'Battery',
    appliance_part: 'Appliance part',
    other: 'Other',
  },
  fields: {
    name: 'Name',
    category: 'Category',
    sizePart: 'Size or part',
    specNotes: 'Spec notes',
    location: 'Location',
    quantity: 'Quantity',
    reorderLevel: 'Reorder level',
    intervalMonths: 'Interval',
    lastReplaced: 'Last replaced',
  },
  validation: {
    noName: 'Give this spare a name.',
    unknownChoice: 'Choose one of the options.',
    invalidDate: 'Choose a real date.',
    futureDate: 'This date is in the future. Choose today or earlier.',
    formatTooLong: (limit: number, length: number): string =>
      `Use at most ${limit} characters. This has ${length}.`,
    formatCountRange: (maximum: number): string => `Enter a whole number from 0 to ${maximum}.`,
  },
  badges: {
    OUT: 'OUT',
    LOW: 'LOW',
    OK: 'OK',
    OVERDUE: 'OVERDUE',
    ARCHIVED: 'Archived',
  },
  stock: {
    setTitle: 'Set the count',
    addTitle: 'Add to stock',
    addBought: 'Add bought',
    bought: 'Number bought',
    add: 'Add',
    formatOnHand: (quantity: number): string => `have ${quantity}`,
    formatAddOne: (name: string): string => `Add one ${name}`,
    formatRemoveOne: (name: string): string => `Remove one ${name}`,
    formatSetCount: (name: string, quantity: number): string =>
      `${quantity} on hand. Set count of ${name}`,
    formatAddBought: (name: string): string => `Add bought ${name}`,
    formatAddMessage: (name: string, quantity: number): string =>
      `${name}: you have ${quantity} now.`,
    formatAnnouncement: (quantity: number): string => `${quantity} on hand`,
  },
  schedule: {
    missingDate: 'Set last replaced',
    formatInterval(months: number | null): string {
      if (months === null) return 'No schedule';
      if (months === 1) return 'Monthly';
      return months === 12 ? 'Yearly' : `Every ${months} months`;
    },
    formatCountdown(daysUntilDue: number): string {
      if (daysUntilDue < 0) return `overdue ${-daysUntilDue}d`;
      return daysUntilDue === 0 ? 'due today' : `due in ${formatCount(daysUntilDue, 'day')}`;
    },
  },
  replacement: {
    action: 'Replaced',
    recorded: 'Replaced today. Took 1 from stock.',
    recordedWithoutStock: 'Recorded — no units in stock.',
    repeatTitle: 'Already replaced today',
    repeatConfirm: 'Record again',
    undoTitle: 'Undo this replacement?',
    undoConfirm: 'Undo replacement',
    undone: 'Replacement undone.',
    undoUnavailable: 'That replacement can no longer be undone.',
    formatRepeatMessage: (name: string): string =>
      `“${name}” is already recorded as replaced today. Record another replacement?`,
    formatUndoMessage: (date: string, returnsStock: boolean): string =>
      `This removes the ${date} entry${returnsStock ? ' and puts 1 back in stock' : ''}.`,
  },
  archive: {
    archive: 'Archive',
    unarchive: 'Unarchive',
    archived: 'Archived. Find it in the Library under All.',
    unarchived: 'Back among your active spares.',
    notice: 'Archived spares are left out of the Dashboard and the run list.',
  },
  deletion: {
    action: 'Delete',
    title: 'Delete this spare?',
    deleted: 'Deleted.',
    formatMessage: (name: string): string =>
      `“${name}” and its replacement history will be deleted. This can’t be undone.`,
  },
  noSpares: {
    title: 'No spares yet',
    message: 'Add the filters, bulbs and batteries your home uses, and see what is low or due.',
  },
  dashboard: {
    metrics: {
      lowStock: 'Low stock',
      unitsOnHand: 'Units on hand',
      dueThisWeek: 'Due this week',
      overdue: 'Overdue',
    },
    tileHint: 'Shows these spares in the Library',
    attention: 'Needs attention',
    noAttention: 'Nothing is low or overdue.',
    formatTile: (label: string, value: number): string => `${label}: ${value}`,
    formatSeeAll: (count: number): string => `See all ${count} on the run list`,
  },
  library: {
    search: 'Search spares',
    searchPlaceholder: 'Name, size or location',
    filterGroup: 'Show',
    filters: { all: 'All', active: 'Active', low: 'Low', due: 'Due' },
    sortTitle: 'Sort by',
    sorts: {
      name: 'Name A–Z',
      nextDue: 'Next due soonest',
      stock: 'Stock low→high',
      updated: 'Recently updated',
    },
    noMatchTitle: 'Nothing matches',
    noMatchMessage: 'No spare fits this search and filter.',
    clearFilters: 'Clear filters',
    swipeHint: 'Swipe a spare right when you replace it, or left to archive or delete it.',
    closeRowActions: 'Hide actions',
    settingsFailed: 'Couldn’t save this view for next time.',
    formatSort: (sortLabel: string): string => `Sort by: ${sortLabel}`,
  },
  detail: {
    title: 'Spare',
    edit: 'Edit',
    sample: 'Sample record',
    stock: 'Stock',
    onHand: 'On hand',
    schedule: 'Schedule',
    nextDue: 'Next due',
    details: 'Details',
    history: 'History',
    noHistory: 'Nothing recorded yet. Tap Replaced when you put in a new one.',
    historyFailed: 'Couldn’t read the history.',
    tookStock: 'Took 1 from stock',
    tookNoStock: 'None in stock',
    formatShowAll: (count: number): string => `Show all ${count}`,
    formatUndoEvent: (date: string): string => `Undo the replacement of ${date}`,
  },
  editor: {
    newTitle: 'New spare',
    editTitle: 'Edit spare',
    placeholders: {
      name: 'e.g. Furnace filter',
      sizePart: 'e.g. 16x25x1 MERV 8',
      specNotes: 'Anything to know at the store',
      location: 'Where you keep it',
    },
    reorderHint: 'LOW at or below this.',
    missingDateHint: 'Set this date to start the countdown.',
    chooseDate: 'Choose a date',
    pickerFailed: 'Couldn’t open the calendar. Try again.',
    today: 'Today',
    clear: 'Clear',
    discardTitle: 'Discard changes?',
    discardMessage: 'What you entered here hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    formatNextDue: (date: string): string => `Next due ${date}.`,
    formatSelection: (label: string, value: string): string => `${label}: ${value}`,
  },
  reference: {
    search: 'Search reference',
    searchPlaceholder: 'Try 16x25x1, CR2032 or E26',
    groupLabel: 'Group',
    groups: {
      all: 'All',
      filter: 'Filters',
      merv: 'MERV guide',
      bulb: 'Bulbs',
      battery: 'Batteries',
    },
    nominalSize: 'Nominal size',
    otherNominals: 'Also labeled',
    actualSize: 'Actual size',
    aliases: 'Also sold as',
    unconfirmedAliases: 'Unconfirmed names',
    typicalInterval: 'Typical interval',
    lookalikes: 'Don’t confuse with',
    unconfirmed: 'These details are unconfirmed.',
    labelAdvice: 'Check the size or part number printed on your own equipment before buying.',
    addAsSpare: 'Add as a spare',
    noMatchTitle: 'No match in the reference',
    noMatchMessage:
      'Try just the code or the size printed on the part. If it isn’t listed, you can still add it yourself.',
    otherGroupAction: 'Search all groups',
    unavailableTitle: 'Reference unavailable',
    unavailableMessage:
      'The built-in reference couldn’t be read. Your own spares are not affected.',
    formatAbout: (size: string): string => `about ${size}`,
    formatMatchedAlias: (alias: string): string => `Matches ${alias}`,
    formatOtherGroupTitle: (group: string): string => `No match under ${group}`,
    formatOtherGroupMessage: (title: string, group: string): string =>
      `${title} is under ${group}.`,
    formatDrawing: (title: string): string => `Outline drawing of ${title}`,
  },
  export: {
    runList: 'Store run list',
    shareList: 'Share list',
    emptyRunList: 'Nothing to buy — all stocked and on schedule.',
    emptyRunListMessage: 'Spares appear here when they are out, low or overdue.',
    runListHint: 'Check off a spare to add what you bought.',
    csvTitle: 'Spreadsheet',
    exportCsv: 'Export CSV',
    shareFailed: 'Couldn’t share the list. Try again.',
    csvFailed: 'Couldn’t export the CSV. Check your phone’s free space and try again.',
    formatProgress: (checkedCount: number, total: number): string =>
      checkedCount === 0 ? formatCount(total, 'item') : `${checkedCount} of ${total} checked`,
    formatCsvSummary: (count: number): string =>
      count === 0 ? 'No spares to export' : `${formatCount(count, 'spare')} in one file`,
  },
  info: {
    title: 'Info',
    about: 'About',
    app: 'App',
    version: 'Version',
    privacy: 'Offline and private',
    offline:
      'Sparekeep works fully offline and collects no data. It has no account, ads or tracking.',
    backup:
      'Your records are stored on this phone. If the phone’s own backup is on, it includes them, and that is how they reach a new phone.',
    beforeBuying: 'Before you buy',
    referenceAdvice: 'The reference is a guide, and makers differ.',
  },
  samples: {
    title: 'Sample records',
    message: 'Six examples to try the app with. One that you edit and save becomes your own.',
    load: 'Load sample records',
    remove: 'Remove sample records',
    loaded: 'Samples loaded. You can remove them in Info.',
    removed: 'Sample records removed.',
    furnace: {
      name: 'Furnace filter',
      sizePart: '16x25x1 MERV 8',
      location: 'Basement shelf',
      specNotes: 'The arrow points toward the furnace.',
    },
    fridge: {
      name: 'Fridge water filter',
      sizePart: 'EveryDrop EDR1RXD1',
      location: 'Pantry',
      specNotes: 'Also sold as Filter 1 or W10295370A.',
    },
    hood: {
      name: 'Range hood filter',
      sizePart: 'Broan BPQTF',
      location: 'Above the stove',
      specNotes: 'Charcoal, so it can’t be washed.',
    },
    smokeAlarm: {
      name: 'Smoke alarm battery',
      sizePart: '9V',
      location: 'Hall closet',
      specNotes: 'Press the test button after changing it.',
    },
    batteries: {
      name: 'AA batteries',
      sizePart: 'AA alkaline',
      location: 'Kitchen drawer',
      specNotes: 'For the remotes and the thermostat.',
    },
    bulbs: {
      name: 'Living room bulbs',
      sizePart: 'A19 E26',
      location: 'Hall closet',
      specNotes: 'Soft white 2700K, dimmable.',
    },
  },
  erase: {
    section: 'Your data',
    action: 'Erase all data',
    summary: 'Removes every spare, its history and your settings from this phone.',
    title: 'Erase all data?',
    message:
      'Every spare and its history will be erased. This can’t be undone, and an exported CSV can’t be loaded back.',
    keyword: 'ERASE',
    field: 'Type ERASE to confirm',
    confirm: 'Erase',
    erased: 'All data erased.',
    cleanupFailed:
      'Your records are erased, but leftover files couldn’t be cleared. Use Erase all data again to finish.',
  },
  notFound: {
    link: { title: 'This link leads nowhere', message: 'Sparekeep has no screen at that address.' },
    spare: { title: 'This spare is gone', message: 'It may have been deleted.' },
  },
  failures: {
    loading: 'Opening your spares',
    openTitle: 'Couldn’t open your spares',
    openMessage:
      'Nothing was changed or deleted. Try again, and if that doesn’t help, free up some space and restart your phone.',
    newerVersionTitle: 'Update Sparekeep to continue',
    newerVersionMessage:
      'Your spares were saved by a newer version of the app. They are untouched, and will open once you update.',
    renderTitle: 'Something went wrong',
    renderMessage: 'This screen couldn’t be shown. Your saved spares are not affected.',
    notFoundHeader: 'Not found',
    goToDashboard: 'Go to Dashboard',
  },
} as const;
