import { beforeEach, expect, jest, test } from "@jest/globals";
import { CanceledError } from "axios";
import { callEndpoint, http } from "@/lib/api/transport";
import { contractEndpoints } from "@/shared/contracts";

beforeEach(() => void jest.useFakeTimers());

/** Starts an upload that never completes and, like a real adapter, rejects when its signal aborts. */
async function startUpload() {
  const adapter = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new CanceledError()))),
  );
  http.defaults.adapter = adapter;
  const onError = jest.fn();
  callEndpoint(contractEndpoints.upload, { params: { id: "contract" }, files: [] }).catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return { config: adapter.mock.calls[0][0], onError };
}

test("an upload fails as unreachable after 20 s without progress", async () => {
  const { onError } = await startUpload();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "unreachable" }));
});

test("upload progress restarts the stall timeout", async () => {
  const { config, onError } = await startUpload();
  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await jest.advanceTimersByTimeAsync(19_000);
    config.onUploadProgress({ progress });
  }
  expect(onError).not.toHaveBeenCalled();
});

test("an upload has no total timeout", async () => {
  expect((await startUpload()).config.timeout).toBe(0);
});
