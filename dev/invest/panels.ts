import escapeHtml from "escape-html";
import type { Actor } from "@/dev/actor";
import type { Panel } from "@/dev/page";
import { LOGINS } from "@/dev/seed/context";
import { PASSWORD } from "@/dev/settings";
import type { Stack } from "@/dev/stack";
import { accountEndpoints } from "@/shared/accounts";
import { addDays } from "@/shared/core/days";
import { nextWorkingDay } from "@/shared/core/working-days";
import { convertToHaler } from "@/shared/payouts";
import {
  type BankRow,
  createNextStatement,
  listOutstandingTransfers,
  SAMPLE_PAYER_IBAN,
  simulateBankDay,
} from "./bank";
import { createFundsFile, createPricesFile, publishDividend, publishPrices } from "./market";

async function signInAdviser(stack: Stack): Promise<Actor> {
  return stack.actorOf(
    await stack.call(accountEndpoints.login, { body: { email: LOGINS.adviser, password: PASSWORD } }),
  );
}

/** The holders of open accounts, each with a bank account that they have paid from. */
async function listPayers({ services }: Stack): Promise<Pick<BankRow, "variableSymbol" | "name" | "iban">[]> {
  const { rows } = await services.database.pool.query<BankRow>(
    `select variable_symbol as "variableSymbol", full_name as name,
       coalesce((select max(counterparty_iban) from bank_movements where account_id = investment_accounts.id), $1) as iban
     from investment_accounts join users on users.id = user_id where status <> 'closed' order by 1`,
    [SAMPLE_PAYER_IBAN],
  );
  return [...rows, { variableSymbol: "12345", name: "Unknown payer" }];
}

const bankPanel: Panel = {
  title: "Bank",
  async html(stack) {
    const payers = await listPayers(stack);
    const options = payers.map(
      ({ variableSymbol, name }) =>
        `<option value="${variableSymbol}">${escapeHtml(name)} (${variableSymbol})</option>`,
    );
    return `Each button imports the next statement, which also debits confirmed payouts and settles with the custodian.
      <form method="post" action="/book-payment">
        <select name="variableSymbol">${options.join("")}</select>
        <input type="number" name="amountCzk" value="2000" min="1" max="9999999" required> CZK
        <button>Pay in</button> <button name="isReversal" value="true">Reverse</button>
      </form>
      <a href="/downloads/statement">A statement to import in staff mode</a>`;
  },
  downloads: {
    async statement(stack) {
      const payments = (await listPayers(stack)).map((payer) => ({
        ...payer,
        amountHaler: convertToHaler(1500),
      }));
      const rows = [...payments, ...(await listOutstandingTransfers(stack))];
      return createNextStatement(await signInAdviser(stack), stack.clock.today(), rows);
    },
  },
  actions: {
    async "book-payment"(stack, { variableSymbol, amountCzk, isReversal }) {
      const payer = (await listPayers(stack)).find(
        (candidate) => candidate.variableSymbol === variableSymbol,
      );
      const amountHaler = convertToHaler(Number(amountCzk)) * (isReversal ? -1 : 1);
      const rows = [{ ...payer, amountHaler, isReversal: Boolean(isReversal) }];
      const adviser = await signInAdviser(stack);
      if ((await simulateBankDay(stack, adviser, rows)).knownRowCount === 0) return;
      // Paying again after a reversal reproduces one of today's statements, so the payment moves to tomorrow.
      await stack.moveTo(addDays(stack.clock.today(), 1));
      await simulateBankDay(stack, adviser, rows);
    },
  },
};

const marketPanel: Panel = {
  title: "Market",
  html: () => `An order trades at the first prices dated after it.
    <form method="post" action="/next-trading-day">
      <button>Move to the next working day and import its prices</button>
      <button formaction="/pay-dividend">Pay a dividend</button>
    </form>
    Files to import in staff mode: <a href="/downloads/funds">funds</a>,
    <a href="/downloads/prices">today's prices</a>`,
  downloads: {
    funds: async () => createFundsFile(),
    prices: async ({ clock }) => createPricesFile([clock.today()]),
  },
  actions: {
    async "next-trading-day"(stack) {
      await stack.moveTo(nextWorkingDay(stack.clock.today()));
      await publishPrices(await signInAdviser(stack), stack.clock.today());
    },
    "pay-dividend": async (stack) => publishDividend(await signInAdviser(stack), stack.clock.today()),
  },
};

export const investPanels: Panel[] = [bankPanel, marketPanel];
