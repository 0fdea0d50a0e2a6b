import { expect, test } from "@jest/globals";
import NativeSlider from "@react-native-community/slider";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { TOOL_REFERENCE } from "@/content/learn/figures";
import { LessonTool } from "@/features/learn/tools";
import { TOOL_IDS } from "@/shared/learn/tools";
import { PROFILE } from "@/tests/support/profile";

/** Matches a failed calculation or an unfilled placeholder. */
const INVALID_TEXT_PATTERN = /NaN|∞|undefined|\{\{/;
const SLIDER_TOOL_IDS = TOOL_IDS.filter((toolId) => toolId !== "crash");

async function renderTool(toolId, overrides = {}) {
  const profile = { ...PROFILE, updatedAt: "2027-01-01T00:00:00Z", ...overrides };
  await renderAsync(<LessonTool toolId={toolId} reference={TOOL_REFERENCE} profile={profile} />);
}

function moveAllSliders(bound) {
  for (const slider of screen.UNSAFE_getAllByType(NativeSlider))
    fireEvent(slider, "valueChange", slider.props[bound]);
}

function pressButtons(names) {
  for (const name of names) fireEvent.press(screen.getByRole("button", { name }));
}

test("a tool starts from the profile's surplus and age", async () => {
  await renderTool("compounding", { age: 40, monthlyIncome: 34_000 });
  expect(screen.getByRole("heading", { name: "1,352,578 CZK" })).toBeTruthy();
});

test("moving a slider updates the result sentence", async () => {
  await renderTool("sale-tax");
  fireEvent(screen.getByLabelText("Held for"), "valueChange", 37);
  expect(screen.getByText(/You have held long enough/)).toBeTruthy();
});

test("trading the stated amount rebalances the portfolio", async () => {
  await renderTool("rebalancing");
  expect(screen.getByText(/Sell a further 10,080 CZK/)).toBeTruthy();
  fireEvent(screen.getByLabelText("Sell or buy shares"), "valueChange", -10_080);
  expect(screen.getByText(/^Balanced/)).toBeTruthy();
});

test("the crash simulator reveals the years after the last choice", async () => {
  await renderTool("crash");
  pressButtons(["Hold", "Sell", "Wait", "Wait", "Buy", "Hold"]);
  expect(screen.getByText("You lived through 2007–2013")).toBeTruthy();
});

test.each(SLIDER_TOOL_IDS)(
  "%s shows valid numbers at the slider bounds for an all-zero profile",
  async (toolId) => {
    await renderTool(toolId, { monthlyIncome: 0, monthlyExpenses: 0, savings: 0 });
    for (const bound of ["minimumValue", "maximumValue"]) {
      moveAllSliders(bound);
      expect(screen.queryAllByText(INVALID_TEXT_PATTERN)).toHaveLength(0);
    }
  },
);
