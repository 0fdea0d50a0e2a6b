import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Svg } from "react-native-svg";
import { Button, Fact, ListCard, Notice, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useCopy } from "@/hooks/use-copy";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { shareFile } from "@/lib/device/share-file";
import { formatAccountNumber } from "@/shared/core/bank-account";
import type { Day } from "@/shared/core/days";
import { type InvestmentAccount, UNAVAILABLE_MESSAGES } from "@/shared/invest/account";
import { encodeSpayd } from "@/shared/invest/spayd";
import { convertToHaler } from "@/shared/payouts";
import { useText } from "./text";

interface PaymentCodeProps {
  account: InvestmentAccount;
  amountCzk: number;
  /** Makes it the code of a monthly standing order. */
  firstPaymentOn?: Day;
  /** Receives the rendered code, for `ShareCodeButton`. */
  onCodeRef: (code: Svg | null) => void;
}

export function PaymentCode({ account, amountCzk, firstPaymentOn, onCodeRef }: PaymentCodeProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const copyText = useCopy();
  const { depositIban: iban, variableSymbol } = account;
  if (!iban) return <Notice tone="warning" text={UNAVAILABLE_MESSAGES.noBankAccount[language]} />;

  const details = [
    {
      label: t("payment.accountNumber"),
      value: formatAccountNumber(iban),
      copies: formatAccountNumber(iban),
    },
    { label: t("payment.variableSymbol"), value: variableSymbol, copies: variableSymbol },
    { label: t("payment.amount"), value: format.money(amountCzk), copies: String(amountCzk) },
  ];
  return (
    <>
      {/* Scanners need black on white, so the code ignores the theme. */}
      <View
        accessible
        role="img"
        aria-label={t("payment.code")}
        className="self-center rounded-card border border-border bg-white p-2"
      >
        <QRCode
          value={encodeSpayd({
            iban,
            variableSymbol,
            firstPaymentOn,
            amountHaler: convertToHaler(amountCzk),
          })}
          size={204}
          quietZone={16}
          getRef={onCodeRef}
        />
        <Text variant="caption" strong className="-mt-1 pb-1 text-center text-black">
          QR Platba
        </Text>
      </View>
      <ListCard>
        {details.map((detail) => (
          <Fact key={detail.label} {...detail} />
        ))}
        {firstPaymentOn && <Fact label={t("payment.firstPayment")} value={format.day(firstPaymentOn)} />}
        <Button
          variant="plain"
          label={t("payment.copyAll")}
          onPress={() => copyText(details.map(({ label, value }) => `${label}: ${value}`).join("\n"))}
        />
      </ListCard>
    </>
  );
}

/** Banking apps on the same phone read a payment from a shared picture of its code. */
export function ShareCodeButton({ code }: { code: Svg | null }): ReactNode {
  const t = useText();
  const shareCode = useAction(
    async () => {
      const base64 = await new Promise<string>((resolve) => code?.toDataURL(resolve));
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      await shareFile({ name: "qr-platba.png", mediaType: "image/png", bytes });
    },
    { changesData: false },
  );
  return <Button icon="share" label={t("payment.share")} disabled={!code} onPress={shareCode.run} />;
}
