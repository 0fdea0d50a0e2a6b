import { describe, expect, test } from "vitest";
import { confirmContract } from "@/dev/contracts/actions";
import { contractEndpoints } from "@/shared/contracts";
import { getRemainingLoan, mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { serverForFile } from "@/tests/api/server";
import { FIRST_DAY } from "@/tests/support/test-server";

const FIELDS = {
  provider: "Polabská banka",
  loanAmount: "3000000",
  interestRate: "4.5",
  instalment: "15201",
  startDate: "2023-06-15",
  fixationEnd: "2028-06-15",
};

const server = serverForFile();

async function createLinkedMortgage() {
  const client = await server.client();
  const draft = await client.call(contractEndpoints.create, { body: {} });
  const { id, mortgageCaseId } = await confirmContract(client, draft, { type: "mortgage", ...FIELDS });
  const params = { id: mortgageCaseId };
  const getContract = () => client.call(contractEndpoints.get, { params: { id } });
  const getMortgage = () => client.call(endpoints.get, { params });

  /** Submits the mortgage's form with its initial values and `changes`. */
  async function editMortgage(changes = {}) {
    const current = await getMortgage();
    const initialValues = {
      ...current,
      ...getRemainingLoan(current, FIRST_DAY),
      fixationStart: "2023-06-15",
    };
    return client.call(endpoints.updateExisting, { params, body: { ...initialValues, ...changes } });
  }

  return {
    getContract,
    getMortgage,
    editMortgage,
    editContract: async (changes) => confirmContract(client, await getContract(), changes),
    deleteMortgage: () => client.call(endpoints.remove, { params }),
  };
}

describe("an edit of a mortgage", () => {
  test("reaches its contract", async () => {
    const { editMortgage, getContract } = await createLinkedMortgage();

    await editMortgage({
      provider: "Horská banka",
      ratePct: 5.1,
      fixationEnd: "2029-06-15",
      loanAmount: 3_100_000,
      signedOn: "2023-06-01",
    });

    expect((await getContract()).fields).toMatchObject({
      provider: "Horská banka",
      interestRate: "5.1",
      fixationEnd: "2029-06-15",
      loanAmount: "3100000",
      startDate: "2023-06-01",
    });
  });

  test("gives the contract the new instalment", async () => {
    const { editMortgage, getContract } = await createLinkedMortgage();

    await editMortgage({ amount: 2_000_000, ratePct: 6, termYears: 20 });

    expect((await getContract()).fields).toMatchObject({ instalment: "14329" });
  });

  test("with the form's initial values leaves the contract unchanged", async () => {
    const { editMortgage, getContract } = await createLinkedMortgage();

    await editMortgage();

    expect((await getContract()).fields).toMatchObject(FIELDS);
  });

  test("has the contract inspected again", async () => {
    const { editMortgage, getContract } = await createLinkedMortgage();
    const { id } = await getContract();
    const getFindings = () =>
      server.sql("select findings from inspection_reports where contract_id = $1", [id]);
    const previousFindings = await getFindings();

    await editMortgage({ fixationEnd: "2027-03-01" });

    expect(await getFindings()).not.toEqual(previousFindings);
  });
});

describe("an edit of a contract whose mortgage the user filled in", () => {
  test("reaches the mortgage", async () => {
    const { editMortgage, editContract, getMortgage } = await createLinkedMortgage();
    await editMortgage();

    await editContract({ interestRate: 4.9, fixationEnd: "2029-06-15" });

    expect(await getMortgage()).toMatchObject({ ratePct: 4.9, fixationEnd: "2029-06-15" });
  });

  test("derives the term from a new instalment and keeps the balance", async () => {
    const { editMortgage, editContract, getMortgage } = await createLinkedMortgage();
    await editMortgage({ amount: 2_000_000, ratePct: 6, termYears: 20 });

    await editContract({ instalment: 22_204 });

    expect(await getMortgage()).toMatchObject({ amount: 2_000_000, termYears: 10 });
  });

  test("ignores a fixation end before the fixation's start", async () => {
    const { editMortgage, editContract, getMortgage } = await createLinkedMortgage();
    await editMortgage();

    await editContract({ fixationEnd: "2020-01-01" });

    expect(await getMortgage()).toMatchObject({ fixationEnd: FIELDS.fixationEnd });
  });
});

test("deleting a mortgage keeps its contract, unconfirmed", async () => {
  const { deleteMortgage, getContract } = await createLinkedMortgage();

  await deleteMortgage();

  expect(await getContract()).toMatchObject({ isConfirmed: false, mortgageCaseId: null });
});
