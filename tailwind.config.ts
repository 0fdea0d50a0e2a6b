import type { Config } from "tailwindcss";
import { palettes } from "./theme.config";

const colors = Object.keys(palettes.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]);

export default {
  content: ["./{app,features,components,web}/**/*.{ts,tsx}"],
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's types declare no module.
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      // A phone needs a family for each weight.
      fontFamily: {
        inter: "Inter_400Regular",
        "inter-semibold": "Inter_600SemiBold",
        "inter-bold": "Inter_700Bold",
      },
      borderRadius: { hero: "20px", card: "16px", control: "14px" },
      maxWidth: { column: "520px" },
    },
  },
} satisfies Config;
