export const spotSearch = {};
