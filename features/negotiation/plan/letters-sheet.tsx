import { type ReactNode, useState } from "react";
import { Button, Card, Divider, ListCard, Row, Sheet, Text } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import { useCopy } from "@/hooks/use-copy";
import { composeMail } from "@/lib/device/compose-mail";
import { toastFailure } from "@/lib/toast";
import type { Plan } from "@/shared/negotiation/plan";

type Letter = Plan["letters"][number];

function LetterActions({ letter: { subject, body } }: { letter: Letter }): ReactNode {
  const t = useText();
  const copyText = useCopy();

  async function openComposer(): Promise<void> {
    const isOpened = await composeMail({ subject, body });
    if (!isOpened) toastFailure(t("takeAlong.noMailApp"));
  }

  return (
    <>
      <Button icon="mail-outline" label={t("takeAlong.openMail")} onPress={() => void openComposer()} />
      <Button variant="plain" label={t("takeAlong.copyLetter")} onPress={() => copyText(body)} />
    </>
  );
}

function LetterPreview({ letter }: { letter: Letter }): ReactNode {
  const t = useText();
  return (
    <>
      <Text variant="detail" color="muted">
        {t("takeAlong.letterHint")}
      </Text>
      <Card>
        <Text strong accessibilityLanguage="cs">
          {letter.subject}
        </Text>
        <Divider />
        <Text variant="detail" accessibilityLanguage="cs">
          {letter.body}
        </Text>
      </Card>
    </>
  );
}

export function LettersSheet({ letters, onClose }: { letters: Letter[]; onClose: () => void }): ReactNode {
  const t = useText();
  const [selectedLetter, setSelectedLetter] = useState<Letter>();
  if (selectedLetter) {
    return (
      <Sheet
        title={selectedLetter.title}
        onClose={() => setSelectedLetter(undefined)}
        footer={<LetterActions letter={selectedLetter} />}
      >
        <LetterPreview letter={selectedLetter} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("takeAlong.lettersTitle")} onClose={onClose}>
      <ListCard>
        {letters.map((letter) => (
          <Row
            key={letter.id}
            icon="mail-outline"
            title={letter.title}
            detail={letter.text}
            onPress={() => setSelectedLetter(letter)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
