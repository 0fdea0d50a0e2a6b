/** Waits until all of `requests` have settled and returns the number that succeeded. */
export async function countFulfilled(requests: Promise<unknown>[]) {
  return (await Promise.allSettled(requests)).filter(({ status }) => status === "fulfilled").length;
}
