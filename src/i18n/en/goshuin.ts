export const goshuin = {};
