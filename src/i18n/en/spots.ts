export const spots = {};
