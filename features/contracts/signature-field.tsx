import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, Modal, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { FieldFrame, useField } from "@/components/forms";
import { Button, Icon, Screen, Tappable, Text } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { useWidth } from "@/hooks/use-width";
import { classes } from "@/lib/classes";
import {
  MAX_SIGNATURE_POINTS,
  type Point,
  SIGNATURE_SIZE,
  type Stroke,
  toSvgPath,
} from "@/shared/contracts/retrieval";
import { clamp } from "@/shared/core/money";
import { useText } from "./text";

const { width: CANVAS_WIDTH, height: CANVAS_HEIGHT } = SIGNATURE_SIZE;

function SignatureImage({ strokes }: { strokes: Stroke[] }): ReactNode {
  const palette = usePalette();
  return (
    // Touch coordinates are relative to the view that is hit, so the image must not be a target.
    <View
      aria-hidden
      style={{ width: "100%", aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, pointerEvents: "none" }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        <Path d="M70 390H930" stroke={palette.border} strokeWidth={4} />
        <Path
          d={toSvgPath(strokes)}
          fill="none"
          stroke={palette.foreground}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A modal without scrolling, so that neither a scroll view nor the back gesture takes over a stroke. */
function SignaturePad({
  onDone,
  onClose,
}: {
  onDone: (strokes: Stroke[]) => void;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const common = useCommonText();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [padWidth, onLayout] = useWidth();

  function toPoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): Point {
    const scale = CANVAS_WIDTH / padWidth;
    return [
      Math.round(clamp(locationX * scale, 0, CANVAS_WIDTH)),
      Math.round(clamp(locationY * scale, 0, CANVAS_HEIGHT)),
    ];
  }

  function startStroke(event: GestureResponderEvent): void {
    const point = toPoint(event);
    setStrokes((current) => [...current, [point]]);
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = toPoint(event);
    setStrokes((current) =>
      current.flat().length < MAX_SIGNATURE_POINTS
        ? [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]
        : current,
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("retrieval.signature")}
      onRequestClose={onClose}
    >
      <View className="flex-1 items-center bg-background">
        <View className="w-full max-w-column flex-1">
          <Screen
            kind="close"
            title={t("retrieval.signature")}
            onBack={onClose}
            scrolls={false}
            footer={
              <Button
                label={common("done")}
                disabled={strokes.length === 0}
                onPress={() => onDone(strokes)}
              />
            }
          >
            <View className="flex-1 justify-center gap-3 px-4">
              <Text color="muted" selectable={false} className="text-center">
                {t("retrieval.signHint")}
              </Text>
              <View
                accessible
                role="img"
                aria-label={t("retrieval.pad")}
                className="rounded-card border border-primary bg-surface"
                onLayout={onLayout}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={startStroke}
                onResponderMove={extendStroke}
              >
                <SignatureImage strokes={strokes} />
              </View>
              <Button variant="plain" icon="undo" label={common("clear")} onPress={() => setStrokes([])} />
            </View>
          </Screen>
        </View>
      </View>
    </Modal>
  );
}

export function SignatureField({ name }: { name: string }): ReactNode {
  const t = useText();
  const { value: strokes, error, set } = useField<Stroke[]>(name);
  const [isSigning, setSigning] = useState(false);
  const prompt = t(strokes.length > 0 ? "retrieval.signAgain" : "retrieval.sign");

  function saveSignature(signature: Stroke[]): void {
    set(signature);
    setSigning(false);
  }

  return (
    <FieldFrame label={t("retrieval.signature")} error={error}>
      <Tappable
        aria-label={prompt}
        onPress={() => setSigning(true)}
        className={classes(
          "min-h-[110px] items-center justify-center rounded-card border border-dashed bg-surface py-3",
          error ? "border-error" : "border-primary",
        )}
      >
        {strokes.length > 0 ? (
          <SignatureImage strokes={strokes} />
        ) : (
          <Icon name="gesture" size={36} color="primary" />
        )}
        <Text variant="detail" strong color="primary">
          {prompt}
        </Text>
      </Tappable>
      {isSigning && <SignaturePad onDone={saveSignature} onClose={() => setSigning(false)} />}
    </FieldFrame>
  );
}
