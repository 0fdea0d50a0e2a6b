import { afterEach, expect, jest, test } from "@jest/globals";
import { cleanupAsync, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Calendar } from "@/components/forms/calendar";
import { usePreferences } from "@/lib/preferences";

afterEach(async () => {
  await cleanupAsync();
  usePreferences.setState({ language: "device" });
});

async function renderCalendar(props) {
  const onPick = jest.fn();
  await renderAsync(<Calendar selectedDay="2027-12-10" onPick={onPick} {...props} />);
  return onPick;
}

const getButton = (name) => screen.getByRole("button", { name });

test("the next month after December is January of the next year", async () => {
  const onPick = await renderCalendar({});
  fireEvent.press(getButton("Next month"));
  fireEvent.press(getButton("31 January 2028"));
  expect(onPick).toHaveBeenCalledWith("2028-01-31");
});

test("days and months before the minimum are disabled", async () => {
  await renderCalendar({ min: "2027-12-05" });
  expect(getButton("4 December 2027")).toBeDisabled();
  expect(getButton("5 December 2027")).toBeEnabled();
  expect(getButton("Previous month")).toBeDisabled();
});

test("without a selected day it opens at the allowed month nearest to today", async () => {
  await renderCalendar({ selectedDay: undefined, max: "2009-03-20" });
  expect(screen.getByText("March 2009")).toBeTruthy();
});

test("choosing an earlier year keeps the month", async () => {
  await renderCalendar({});
  fireEvent.press(getButton(/choose a year/));
  fireEvent.press(getButton("Earlier years"));
  fireEvent.press(getButton("1995"));
  expect(getButton("24 December 1995")).toBeEnabled();
});

test("its controls have Czech labels", async () => {
  usePreferences.setState({ language: "cs" });
  const onPick = await renderCalendar({});
  fireEvent.press(getButton("Předchozí měsíc"));
  fireEvent.press(getButton("17. listopadu 2027"));
  expect(onPick).toHaveBeenCalledWith("2027-11-17");
});
