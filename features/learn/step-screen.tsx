import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps, IconButton, Screen, type ScreenProps, StepDashes } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { useText } from "./text";

/** The header and navigation that all steps of a lesson or a review share. */
export interface StepFrame {
  stepIndex: number;
  stepCount: number;
  headerAction?: ReactNode;
  onNext: () => void;
  onPrevious?: () => void;
}

interface StepScreenProps extends Pick<ScreenProps, "children" | "scrollRef"> {
  frame: StepFrame;
  /** Replaces the Continue button. */
  action?: ButtonProps;
  /** Shown above the button. */
  status?: ReactNode;
}

export function StepScreen({ frame, action, status, ...screen }: StepScreenProps): ReactNode {
  const t = useText();
  const commonText = useCommonText();
  const { stepIndex, stepCount, headerAction, onNext, onPrevious } = frame;
  return (
    <Screen
      kind="close"
      refreshable={false}
      title={<StepDashes step={stepIndex + 1} steps={stepCount} />}
      actions={headerAction}
      footer={
        <>
          {status}
          <View className="flex-row gap-2">
            {onPrevious && (
              <IconButton
                icon="arrow-back"
                color="primary"
                label={t("reader.previous")}
                onPress={onPrevious}
                className="h-auto w-[52px] rounded-control bg-primary-soft"
              />
            )}
            <Button label={commonText("continue")} onPress={onNext} className="flex-1" {...action} />
          </View>
        </>
      }
      {...screen}
    />
  );
}
