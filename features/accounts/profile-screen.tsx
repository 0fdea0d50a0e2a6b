import { useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Avatar,
  Badge,
  Hero,
  type IconName,
  ListCard,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Tappable,
  Text,
} from "@/components/ui";
import { useSession } from "@/lib/session";
import type { User } from "@/shared/accounts";
import { ConfirmEmailNotice } from "./confirm-email";
import { PreferenceChoices } from "./preference-choices";
import { meQuery } from "./queries";
import { SignOutButton } from "./sign-out-button";
import { useText } from "./text";

const LINKS = {
  personal: { icon: "badge", href: "/profile/personal" },
  finances: { icon: "account-balance-wallet", href: "/profile/finances" },
  assets: { icon: "home-work", href: "/health/propertyProtection" },
  payoutAccount: { icon: "account-balance", href: "/profile/payout-account" },
  security: { icon: "lock", href: "/profile/security" },
  consents: { icon: "fact-check", href: "/profile/consents" },
  export: { icon: "download", href: "/profile/export" },
  notice: { icon: "privacy-tip", href: "/privacy" },
  deletion: { icon: "delete-outline", href: "/profile/delete" },
  consultations: { icon: "forum", href: "/consultations" },
  broker: { icon: "business", href: "/profile/broker" },
} satisfies Record<string, { icon: IconName; href: Href }>;

function LinkSection({ title, names }: { title: string; names: (keyof typeof LINKS)[] }): ReactNode {
  const t = useText();
  return (
    <Section title={title}>
      <ListCard>
        {names.map((name) => (
          <Row
            key={name}
            icon={LINKS[name].icon}
            tone={name === "deletion" ? "error" : "primary"}
            title={t(`profile.${name}`)}
            detail={t(`profile.${name}Detail`)}
            onPress={() => router.push(LINKS[name].href)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function IdentityHero({ user: { fullName, email, emailConfirmed } }: { user: User }): ReactNode {
  const t = useText();
  return (
    <Hero className="flex-row items-center gap-3.5">
      <Avatar name={fullName || email} />
      <View className="flex-1 gap-0.5">
        {fullName ? (
          <Text variant="section" color="on-hero">
            {fullName}
          </Text>
        ) : null}
        <Text variant="detail" color="on-hero">
          {email}
        </Text>
        {emailConfirmed && (
          <Badge tone="on-hero" icon="check" label={t("confirm.confirmed")} className="mt-1.5" />
        )}
      </View>
    </Hero>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useText();
  const isAdviser = useSession(({ session }) => session?.role === "adviser");
  return (
    <Screen title={t("profile.title")}>
      <Loaded query={useQuery(meQuery)}>{(user) => <IdentityHero user={user} />}</Loaded>
      <ConfirmEmailNotice />
      {isAdviser && (
        <Notice
          icon="support-agent"
          title={t("profile.staff")}
          text={t("profile.staffDetail")}
          onPress={() => router.dismissTo("/staff")}
        />
      )}
      <LinkSection
        title={t("profile.sections.details")}
        names={["personal", "finances", "assets", "payoutAccount"]}
      />
      <PreferenceChoices />
      <LinkSection title={t("profile.sections.help")} names={["consultations", "broker"]} />
      <LinkSection
        title={t("profile.sections.privacy")}
        names={["security", "consents", "notice", "export", "deletion"]}
      />
      <SignOutButton />
    </Screen>
  );
}

/** The user's initials, which open the profile. */
export function ProfileButton(): ReactNode {
  const t = useText();
  const { data: user } = useQuery(meQuery);
  return (
    <Tappable
      aria-label={t("profile.title")}
      className="rounded-full"
      onPress={() => router.push("/profile")}
    >
      <Avatar name={user?.fullName || user?.email || ""} />
    </Tappable>
  );
}
