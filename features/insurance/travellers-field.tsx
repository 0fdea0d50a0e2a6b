import type { ReactNode } from "react";
import { TextField, useField } from "@/components/forms";
import { Button, IconButton } from "@/components/ui";
import { MAX_TRAVELLER_COUNT } from "@/shared/insurance/categories/travel";
import { useText } from "./text";

export function TravellersField({ name }: { name: string }): ReactNode {
  const t = useText();
  const { value: travellers, set: setTravellers } = useField<{ age: number | string }[]>(name);
  return (
    <>
      {travellers.map((traveller, index) => (
        <TextField
          key={index}
          name={`${name}.${index}.age`}
          label={t("wizard.travellerAge", { number: index + 1 })}
          inputMode="numeric"
          after={
            travellers.length > 1 && (
              <IconButton
                icon="person-remove"
                color="muted"
                className="-mr-3"
                label={t("wizard.removeTraveller", { number: index + 1 })}
                onPress={() => setTravellers(travellers.filter((candidate) => candidate !== traveller))}
              />
            )
          }
        />
      ))}
      {travellers.length < MAX_TRAVELLER_COUNT && (
        <Button
          variant="soft"
          icon="person-add"
          label={t("wizard.addTraveller")}
          onPress={() => setTravellers([...travellers, { age: "" }])}
        />
      )}
    </>
  );
}
