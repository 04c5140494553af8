export const overview = {
  home: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    invitation: 'Two minutes, while it’s fresh.',
    noCredits: 'You’re out of credits. Add more to record.',
    unfinished: 'Pick up where you left off',
    recent: 'Recent debriefs',
    seeAll: 'See all',
  },
  sync: {
    empty: 'No debriefs yet. Record your first after your next interview.',
    loading: 'Loading your debriefs…',
    offline: {
      title: 'You’re offline',
      body: 'Your debriefs will appear once you’re back online.',
    },
    error: {
      title: 'We couldn’t load your debriefs',
      body: 'They are safe, and we’ll keep trying.',
    },
    partial: {
      loading: 'Still loading…',
      offline: 'Offline, with more to load',
      error: 'Some haven’t loaded yet',
    },
  },
  history: {
    search: 'Search debriefs',
    searchHint: 'Company, role or any word',
    clearSearch: 'Clear search',
    filter: 'Filter by stage',
    allStages: 'All',
    showOldestFirst: 'Show oldest first',
    showNewestFirst: 'Show newest first',
    oldestFirst: 'Oldest first',
    newestFirst: 'Newest first',
    debriefs_one: '{{count}} debrief',
    debriefs_other: '{{count}} debriefs',
    deleteRow: 'Delete {{company}}, {{roleTitle}}',
    noMatch: {
      title: 'No match',
      body: 'Try fewer words, or another stage.',
      action: 'Show all debriefs',
    },
  },
  patterns: {
    locked_one: 'Complete {{count}} more debrief to unlock patterns.',
    locked_other: 'Complete {{count}} more debriefs to unlock patterns.',
    lockedBody:
      'Patterns show the weak spots and strengths that keep coming up in your interviews.',
    pending:
      'Your patterns are on their way. If they don’t appear, tap Refresh.',
    summary: 'What keeps coming up',
    basedOn: 'Based on {{count}} debriefs',
    noSummary: 'The summary couldn’t be written. Refresh to try again.',
    weakThemes: {
      title: 'Recurring weak spots',
      none: 'No weak spot has come up twice.',
    },
    strengthThemes: {
      title: 'Recurring strengths',
      none: 'No strength has come up twice.',
    },
    share: '{{count}} of {{total}}',
    bar: '{{theme}}: {{count}} of {{total}} debriefs',
    none: {
      title: 'Nothing repeats yet',
      body: 'No theme has come up twice in your {{count}} debriefs. We look again after each new one.',
    },
    refresh: 'Refresh',
  },
} as const;
