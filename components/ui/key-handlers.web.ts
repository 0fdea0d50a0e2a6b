import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

const ARROW_KEY_OFFSETS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Moves only the focus, because selecting some radios closes a sheet or submits an answer. */
function focusAdjacentRadio(radio: HTMLElement, offset: number): void {
  const group = radio.closest("[role=radiogroup]") ?? radio.parentElement;
  const radios = Array.from(group?.querySelectorAll<HTMLElement>("[role=radio]") ?? []);
  radios.at((radios.indexOf(radio) + offset) % radios.length)?.focus();
}

/** Adds Space and the arrow keys. react-native-web handles only Enter on a checkbox or radio `role`. */
export function getKeyHandlers(role: Role | undefined, onPress: () => void): object {
  if (role !== "radio" && role !== "checkbox") return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const offset = ARROW_KEY_OFFSETS[event.key];
      if (event.key === " ") {
        event.preventDefault();
        if (!event.repeat) onPress();
      } else if (role === "radio" && offset) {
        event.preventDefault();
        focusAdjacentRadio(event.currentTarget, offset);
      }
    },
  };
}

/** Adds Enter to a `Text` with `onPress`, which react-native-web activates only by a click. */
export function getInlineLinkKeyHandlers(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== "Enter") return;
      event.preventDefault();
      onPress();
    },
  };
}
