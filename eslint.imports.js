/** What may import what. docs/architecture.md gives the reasons. */

const SUBJECTS = [
  "accounts",
  "notifications",
  "queue",
  "payouts",
  "cashback",
  "health",
  "consultations",
  "learn",
  "insurance",
  "mortgage",
  "negotiation",
  "contracts",
  "invest",
  "goals",
  "privacy",
  "home",
];

const PLUMBING = ["hooks", "lib", "locales", "shared", "assets", "theme.config"];
const MAY_IMPORT = {
  app: ["features", "components", "global.css", ...PLUMBING],
  web: ["features", "components", ...PLUMBING],
  features: ["features", "components", ...PLUMBING],
  components: ["components", ...PLUMBING],
  hooks: PLUMBING,
  lib: PLUMBING,
  locales: ["locales"],
  shared: ["shared"],
  content: ["content", "shared"],
  drizzle: ["drizzle", "shared"],
  server: ["server", "drizzle", "content", "shared"],
};

const EXTRA = {
  components: [{ regex: "^@/shared/(?!core/)", message: "components/ knows no subject." }],
  shared: [
    {
      regex: "^(?!\\.|@/|(zod|dayjs|decimal\\.js|libphonenumber-js|holidays-cs)(/|$))",
      message: "shared/ imports only itself and pure libraries.",
    },
  ],
};

function folderPatterns(folder) {
  const allowed = MAY_IMPORT[folder];
  return [
    { regex: "^\\.\\./", message: "Import from outside this folder with @/." },
    {
      regex: `^@/(?!(${allowed.join("|")})(/|$))`,
      message: `${folder}/ imports only ${allowed.join(", ")}.`,
    },
    ...(EXTRA[folder] ?? []),
  ];
}

function subjectPatterns(position) {
  const anyOf = (subjects) => `^@/(features|server|shared|content)/(${subjects.join("|")})`;
  return [
    { regex: `${anyOf(SUBJECTS.slice(position + 1))}(/|$)`, message: "A subject imports only earlier ones." },
    {
      regex: `${anyOf(SUBJECTS.slice(0, position))}/`,
      message: "Import another subject through its index.ts.",
    },
  ];
}

function restrict(files, patterns) {
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = [
  ...Object.keys(MAY_IMPORT).map((folder) => restrict(`${folder}/**`, folderPatterns(folder))),
  ...["features", "server", "shared", "content"].flatMap((folder) => [
    restrict(`${folder}/core/**`, [
      ...folderPatterns(folder),
      { regex: `^@/\\w+/(${SUBJECTS.join("|")})(/|$)`, message: "core/ knows no subject." },
    ]),
    ...SUBJECTS.map((subject, position) =>
      restrict(`${folder}/${subject}/**`, [...folderPatterns(folder), ...subjectPatterns(position)]),
    ),
  ]),
];
