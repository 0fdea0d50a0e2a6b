export const consultationWork = {};
