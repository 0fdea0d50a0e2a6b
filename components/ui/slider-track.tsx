import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-palette";

export interface SliderProps {
  label: string;
  value: number;
  /** The value in words, such as "2,000 CZK". */
  shown: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function SliderTrack({ label, value, shown, min, max, step, onChange }: SliderProps): ReactNode {
  const { primary, border } = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: shown }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      // The native side counts in 32-bit floats.
      onValueChange={(moved) => onChange(Number((min + Math.round((moved - min) / step) * step).toFixed(4)))}
      tapToSeek
      minimumTrackTintColor={primary}
      maximumTrackTintColor={border}
      thumbTintColor={primary}
      style={{ height: 44 }}
    />
  );
}
