import { expect, test } from "vitest";
import { mergeMessages } from "@/shared/consultations/merge-messages";

function createMessages(sequences: number[]) {
  return sequences.map((sequence) => ({
    sequence,
    from: "client" as const,
    adviserName: null,
    text: "Hello",
    at: "2027-01-07T09:00:00Z",
  }));
}

test.each([
  {
    name: "an overlapping page adds only its new messages",
    cached: [1, 2, 3],
    page: [3, 4],
    expected: [1, 2, 3, 4],
  },
  { name: "an earlier page is placed first", cached: [3, 4], page: [1, 2], expected: [1, 2, 3, 4] },
  { name: "a stale page removes no newer message", cached: [1, 2, 3], page: [1, 2], expected: [1, 2, 3] },
  { name: "messages before a gap are dropped", cached: [1, 2], page: [40, 41], expected: [40, 41] },
  { name: "an empty chat stays empty", cached: [], page: [], expected: [] },
])("$name", ({ cached, page, expected }) => {
  expect(mergeMessages(createMessages(cached), createMessages(page))).toEqual(createMessages(expected));
});
