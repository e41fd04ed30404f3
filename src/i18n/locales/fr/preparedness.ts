export const preparedness = {};
