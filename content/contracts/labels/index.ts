// The wording of Czech contracts. Every pattern matches lower-case text without accents.

export * from "./amounts";
export * from "./clauses";
export * from "./covers";
export * from "./dates";
export * from "./keywords";
export * from "./numbers";
export * from "./term";
export * from "./vocabulary";
