import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Sheet } from "@/components/ui";
import { ToastHost } from "@/components/ui/toast-host";
import { toast } from "@/lib/toast";

function Root({ isSheetOpen }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
      {isSheetOpen && <Sheet title="Note" onClose={jest.fn()} />}
    </SafeAreaInsetsContext>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderAsync(<Root isSheetOpen={false} />);
  await screen.rerenderAsync(<Root isSheetOpen />);
  act(() => toast("Saved"));
});

test("a toast stays visible when its sheet closes", async () => {
  await screen.rerenderAsync(<Root isSheetOpen={false} />);
  expect(screen.getByText("Saved")).toBeTruthy();
});

test("an expired toast does not return when its sheet closes", async () => {
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await screen.rerenderAsync(<Root isSheetOpen={false} />);
  expect(screen.queryByText("Saved")).toBeNull();
});
