import "./slider-track.css";
import type { CSSProperties, ReactNode } from "react";
import type { SliderProps } from "./slider-track";

/** The browser's own slider, which a keyboard and a screen reader can move. */
export function SliderTrack({ label, shown, onChange, ...range }: SliderProps): ReactNode {
  const filled = `${(100 * (range.value - range.min)) / (range.max - range.min || 1)}%`;
  return (
    <input
      type="range"
      className="slider-track"
      aria-label={label}
      aria-valuetext={shown}
      style={{ "--filled": filled } as CSSProperties}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...range}
    />
  );
}
