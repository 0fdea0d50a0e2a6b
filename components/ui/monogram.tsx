import type { ReactNode } from "react";
import { View } from "react-native";
import { sum } from "@/shared/core/money";
import { MONOGRAM_COLORS } from "@/theme.config";
import { Text } from "./text";

/** Words that name the kind of institution and do not identify it. */
const GENERIC_WORDS = ["pojišťovna", "banka", "spořitelna"];

function getDistinctiveWord(name: string): string {
  return name.split(" ").find((word) => word && !GENERIC_WORDS.includes(word.toLowerCase())) ?? name;
}

/** The first letters of a provider's distinctive word, always on the same colour. */
export function Monogram({ name }: { name: string }): ReactNode {
  const letters = [...name];
  const hash = sum(letters.map((letter, index) => (index + 1) * letter.charCodeAt(0)));
  const backgroundColor = MONOGRAM_COLORS[hash % MONOGRAM_COLORS.length];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor }}
    >
      <Text color="on-hero" strong allowFontScaling={false}>
        {[...getDistinctiveWord(name)].slice(0, 2).join("")}
      </Text>
    </View>
  );
}

/** A person's initials. */
export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name.split(" ").map((word) => [...word][0]?.toUpperCase());
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-primary-soft">
      <Text color="primary" strong allowFontScaling={false}>
        {[initials[0], initials.slice(1).at(-1)].join("")}
      </Text>
    </View>
  );
}
