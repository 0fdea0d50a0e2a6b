import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar, Badge, ListCard, Loaded, Row, Screen, Tappable } from "@/components/ui";
import { useSession } from "@/lib/session";
import { ConfirmEmailNotice } from "./confirm-email";
import { PreferenceChoices } from "./preference-choices";
import { meQuery } from "./queries";
import { SignOutButton } from "./sign-out-button";
import { useText } from "./text";

export function ProfileScreen(): ReactNode {
  const t = useText();
  const isAdviser = useSession(({ session }) => session?.role === "adviser");
  return (
    <Screen title={t("profile.title")}>
      <Loaded query={useQuery(meQuery)}>
        {({ fullName, email, emailConfirmed }) => (
          <ListCard>
            <Row
              leading={<Avatar name={fullName || email} />}
              title={fullName || email}
              detail={fullName && email}
            >
              {emailConfirmed && (
                <Badge tone="success" icon="check" label={t("confirm.confirmed")} className="mt-1" />
              )}
            </Row>
          </ListCard>
        )}
      </Loaded>
      <ConfirmEmailNotice />
      <ListCard>
        {isAdviser && (
          <Row
            icon="support-agent"
            title={t("profile.staff")}
            detail={t("profile.staffDetail")}
            onPress={() => router.dismissTo("/staff")}
          />
        )}
        <Row
          icon="badge"
          title={t("profile.personal")}
          detail={t("profile.personalDetail")}
          onPress={() => router.push("/profile/personal")}
        />
        <Row
          icon="account-balance-wallet"
          title={t("profile.finances")}
          detail={t("profile.financesDetail")}
          onPress={() => router.push("/profile/finances")}
        />
        <Row
          icon="home-work"
          title={t("profile.assets")}
          detail={t("profile.assetsDetail")}
          onPress={() => router.push("/health/propertyProtection")}
        />
        <Row
          icon="account-balance"
          title={t("profile.payoutAccount")}
          detail={t("profile.payoutAccountDetail")}
          onPress={() => router.push("/profile/payout-account")}
        />
        <Row
          icon="forum"
          title={t("profile.consultations")}
          detail={t("profile.consultationsDetail")}
          onPress={() => router.push("/consultations")}
        />
      </ListCard>
      <PreferenceChoices />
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
