/**
 * In a label, the term that ends nearest to the value decides its role, so a pattern that ends in `.*`
 * overrides all others. A term of `WEAK` weight counts only where no other matches.
 */
export type Term<Role extends string> = [role: Role, pattern: RegExp, weight?: number];

export const WEAK = 1;
export const NORMAL = 3;
export const STRONG = 5;
