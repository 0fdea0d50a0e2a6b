/** The password of every test login. */
export const PASSWORD = "modra lavice 27";

export const DEV_SETTINGS = {
  AUTH_SECRET: "a secret for development and tests alone",
  MAIL_FROM: "Opora <posta@opora.example>",
  ARCHIVE_EMAIL: "archiv@opora.example",
  PORT: "0",
  LOG_LEVEL: "warn",
  REQUESTS_PER_MINUTE: "100000000",
  SIGN_INS_PER_MINUTE: "100000",
  BROKER_NAME: "Opora makléřská s.r.o.",
  BROKER_ADDRESS: "Klenbová 12, 602 00 Brno",
  BROKER_COMPANY_ID: "00000019",
  BROKER_EMAIL: "poradci@opora.example",
  BROKER_PHONE: "+420 800 000 000",
  BANK_ACCOUNT_IBAN: "CZ0220100000002700000000",
  CUSTODIAN_IBAN: "CZ4203000000005500000018",
};
