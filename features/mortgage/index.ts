export const mortgageWork = {};
