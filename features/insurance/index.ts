export const insuranceWork = {};
