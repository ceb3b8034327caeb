export const spotRequests = {};
