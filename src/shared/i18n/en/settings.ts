export default {
  title: 'Settings',
  role: 'Role',
  department: 'Department',
  allDepartments: 'All departments',
  server: 'Server',
  signOut: 'Sign out',
  queue: {
    title: 'Sync queue',
    count_one: '{{count}} change waiting',
    count_other: '{{count}} changes waiting',
    empty: 'Everything is synced',
    retryAll: 'Retry all',
  },
  clearCache: {
    action: 'Clear cache',
    hint: 'Removes saved records and photos. Unsent changes stay.',
    confirmTitle: 'Clear the cache?',
    confirmOnline: 'Records and photos are downloaded again.',
    confirmOffline:
      'You are offline. No garments can be shown until you are connected again.',
    done: 'Cache cleared',
    failed: 'The cache could not be cleared. Try again.',
  },
} as const;
