import type { ReactNode } from "react";
import { TabBar } from "@/components/shell/tab-bar";
import { Onboarded } from "@/features/health";
import { useCommonText } from "@/hooks/use-language";

export default function TabsLayout(): ReactNode {
  const t = useCommonText();
  return (
    <Onboarded>
      <TabBar
        tabs={[
          { route: "index", title: t("tabs.home"), icon: "home" },
          { route: "products", title: t("tabs.products"), icon: "storefront" },
          { route: "contracts", title: t("tabs.contracts"), icon: "description" },
          { route: "invest", title: t("tabs.invest"), icon: "trending-up" },
          { route: "goals", title: t("tabs.goals"), icon: "flag" },
        ]}
      />
    </Onboarded>
  );
}
