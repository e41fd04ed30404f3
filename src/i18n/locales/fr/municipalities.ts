export const municipalities = {};
