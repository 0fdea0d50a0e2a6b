export const investWork = {};
