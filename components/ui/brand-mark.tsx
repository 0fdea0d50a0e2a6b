import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

const KEYSTONE_COLOR = "#F5B84B";

/** An arch with its keystone. The icons in assets/ show the same shapes. */
export function BrandMark({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M14 88V52A36 36 0 0 1 33.5 20L40.5 37.5A17.5 17.5 0 0 0 32.5 52V88ZM86 88V52A36 36 0 0 0 66.5 20L59.5 37.5A17.5 17.5 0 0 1 67.5 52V88Z"
        fill={color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M37.5 11H62.5L53.5 34H46.5Z"
        fill={KEYSTONE_COLOR}
        stroke={KEYSTONE_COLOR}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
