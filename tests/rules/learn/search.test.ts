import { expect, test } from "vitest";
import { getCourse } from "@/content/learn";
import { buildSearchIndex, searchCourse } from "@/shared/learn/search";

const course = getCourse("cs");
const index = buildSearchIndex(course.lessons, course.terms);

test.each(["složené úročení", "SLOZENE UROCENI", " uroceni,  slozene "])(
  "%j finds the term first",
  (query) => {
    expect(searchCourse(index, query).terms[0].id).toBe("compounding");
  },
);

test("a lesson is found by a word in its cards", () => {
  expect(searchCourse(index, "snehulaka").lessons.map(({ id }) => id)).toEqual(["compounding"]);
});

test("a title match ranks above matches in the text", () => {
  expect(searchCourse(index, "rezerva").lessons[0].id).toBe("reserve-first");
});

test.each(["", "  ", ".*", "(["])("%j matches nothing", (query) => {
  expect(searchCourse(index, query)).toEqual({ lessons: [], terms: [] });
});

test("a plural finds the singular term", () => {
  expect(searchCourse(index, "dluhopisy").terms[0].id).toBe("bond");
});

test("a query does not match inside a word", () => {
  expect(searchCourse(index, "nehulak").lessons).toEqual([]);
});
