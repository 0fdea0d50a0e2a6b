import { claimRecord, confirmContract, uploadContract } from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { queueEndpoints } from "@/shared/queue";
import { FIRST_DAY } from "@/tests/support/test-server";
import { expect, test } from "./fixtures";

test("a policy links to the published report on its contract", async ({ app, server }) => {
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const uploadedContract = await uploadContract(client, [await renderSample("life", FIRST_DAY)]);
  const { id, policyId } = await confirmContract(client, uploadedContract);
  await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, id));
  await app.openAs(client, `/policies/${policyId}`);

  await app.tap(/^Inspector report/);

  await expect(app.page).toHaveURL(`${server.origin}/contracts/${id}/report`);
});
