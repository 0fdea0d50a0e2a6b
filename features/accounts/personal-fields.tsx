import type { ReactNode } from "react";
import { DayField, TextField } from "@/components/forms";
import { Section } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { ADULT_AGE, type User } from "@/shared/accounts";
import { type Address, formatPhone } from "@/shared/core/contact-fields";
import { addYears } from "@/shared/core/days";
import { useText } from "./text";

export type PersonalValues = Record<"fullName" | "birthDate" | "phone", string> & { address: Address };

export function personalValues({ fullName, birthDate, phone, address }: User): PersonalValues {
  return {
    fullName,
    birthDate: birthDate ?? "",
    phone: formatPhone(phone ?? ""),
    address: address ?? { street: "", city: "", postcode: "" },
  };
}

/** Name, birth date, phone and address. `under` is their place in a larger form, such as "holder.". */
export function PersonalFields({ under = "" }: { under?: string }): ReactNode {
  const t = useText();
  const today = useToday();
  return (
    <>
      <TextField name={`${under}fullName`} label={t("fullName")} keyboard="name" />
      <DayField name={`${under}birthDate`} label={t("birthDate")} max={addYears(today, -ADULT_AGE)} />
      <TextField name={`${under}phone`} label={t("phone")} keyboard="phone" />
      <Section title={t("profile.address")}>
        <TextField name={`${under}address.street`} label={t("street")} autoComplete="street-address" />
        <TextField name={`${under}address.city`} label={t("city")} />
        <TextField name={`${under}address.postcode`} label={t("postcode")} keyboard="postcode" />
      </Section>
    </>
  );
}
