export const spotSearch = {
  area: '{{municipality}}, {{prefecture}}',
  visited: 'Visited',
  searching: 'Searching…',
  deviceOnly: 'Only the places saved on this phone were searched. More may appear with a connection.',
  empty: {
    title: 'No places found',
    message: 'Try part of the name, its reading, or a route and number such as “Shikoku\u00A012”.',
  },
  requestSpot: 'Request this place',
  notListed: 'Not listed? Request this place',
};
