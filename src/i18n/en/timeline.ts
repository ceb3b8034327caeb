export const timeline = {
  all: 'All',
  following: 'Following',
  filter: 'Filter',
  filterActive: 'Filter, active',
  empty: {
    title: 'No visits yet',
    all: 'Visits from all over Japan appear here. Yours can be the first.',
    following: 'When the people you follow record a visit, it appears here.',
    noFollowees: 'Follow people from their profile, and their visits appear here.',
    filtered: 'Nobody has shared a visit that matches this filter.',
    record: 'Record a visit',
    browseAll: 'Browse all visits',
    clearFilter: 'Clear filter',
  },
  search: {
    title: 'Search visits',
    field: 'Shrine, temple or castle',
    promptTitle: 'See who has been there',
    prompt: 'Search for a place in Japanese or English to see its photos, goshuin and notes.',
    noVisits: 'Nobody has shared a visit to this place. Yours can be the first.',
  },
};
