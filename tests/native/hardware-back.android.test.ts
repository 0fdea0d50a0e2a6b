import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { api, fill, newClient, openAs, sees, settle, tap } from "./app";

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

test("Back in a wizard returns to the previous step and keeps its answers", async () => {
  await openAs(addUser(api));
  await fill({ "Your age": "34" });
  await tap("Continue");
  await sees("A usual month");

  await pressHardwareBack();

  expect(screen.getByLabelText("Your age").props.value).toBe("34");
});

test("Back asks before it discards an edited form", async () => {
  await openAs(newClient(), "/owned/new");
  await fill({ Name: "Fabia" });

  await pressHardwareBack();

  await sees("Leave without saving?");
  expect(screen).toHavePathname("/owned/new");
});
