export const contractWork = {};
