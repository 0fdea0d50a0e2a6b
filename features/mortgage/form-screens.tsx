import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Screen, Skeleton } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { useToday } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { getRemainingLoan, type MortgageCase, mortgageEndpoints } from "@/shared/mortgage";
import { CaseLoader, UnavailableStepScreen } from "./case-loader";
import { ExistingForm } from "./existing-form";
import { LoanForm } from "./loan-form";
import { replaceWithCase } from "./navigation";
import { cacheCase } from "./queries";
import { useText } from "./text";

interface NewCaseScreenProps {
  /** Navigates after the case is stored. Defaults to opening its overview. */
  onSaved?: (mortgageCase: MortgageCase) => void;
  submitLabel?: string;
}

export function NewLoanScreen({ onSaved, submitLabel }: NewCaseScreenProps): ReactNode {
  return (
    <LoanForm
      kind="new"
      showsProgress={!onSaved}
      submitLabel={submitLabel}
      onSubmit={(body, idempotencyKey) =>
        request(mortgageEndpoints.create, { body, idempotencyKey })
          .then(cacheCase)
          .then(onSaved ?? replaceWithCase)
      }
    />
  );
}

type ProfileFigures = Pick<MortgageCase, "amount" | "propertyValue">;

/** Waits for the profile's mortgage debt and home value. They only prefill a form, so a failed load gives nulls. */
function ProfileFiguresLoader({ children }: { children: (figures: ProfileFigures) => ReactNode }): ReactNode {
  const t = useText();
  const { data: report, isLoading, isFetched } = useQuery(healthQuery);
  // A refetch after a failure must not unmount the form.
  if (isLoading && !isFetched) {
    return (
      <Screen title={t("title")}>
        <Skeleton />
      </Screen>
    );
  }
  const home = report?.assets.find(({ kind }) => kind !== "car");
  return children({ amount: report?.profile.mortgageDebt || null, propertyValue: home?.valueCzk ?? null });
}

export function ExistingMortgageScreen({
  onSaved = replaceWithCase,
  submitLabel,
}: NewCaseScreenProps): ReactNode {
  return (
    <ProfileFiguresLoader>
      {(figures) => (
        <ExistingForm
          initialLoan={figures}
          submitLabel={submitLabel}
          onSubmit={(body, idempotencyKey) =>
            request(mortgageEndpoints.createExisting, { body, idempotencyKey }).then(cacheCase).then(onSaved)
          }
        />
      )}
    </ProfileFiguresLoader>
  );
}

function EditForm({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const today = useToday();
  const params = { id: mortgageCase.id };
  if (mortgageCase.status === "signed") {
    return (
      <ExistingForm
        initialLoan={{ ...mortgageCase, ...getRemainingLoan(mortgageCase, today) }}
        isSignedInApp={mortgageCase.kind !== "existing"}
        onSubmit={(body) =>
          request(mortgageEndpoints.updateExisting, { params, body }).then(cacheCase).then(goBack)
        }
      />
    );
  }
  if (mortgageCase.kind === "existing" || mortgageCase.status !== "draft") {
    return <UnavailableStepScreen mortgageCase={mortgageCase} />;
  }
  return (
    <LoanForm
      kind={mortgageCase.kind}
      initialLoan={mortgageCase}
      notice={mortgageCase.doneSteps.includes("income") ? t("loan.reopens") : undefined}
      submitLabel={common("save")}
      onSubmit={(body) => request(mortgageEndpoints.saveLoan, { params, body }).then(cacheCase).then(goBack)}
    />
  );
}

export function EditCaseScreen(): ReactNode {
  return <CaseLoader>{(mortgageCase) => <EditForm mortgageCase={mortgageCase} />}</CaseLoader>;
}

function RefinanceForm({ source }: { source: MortgageCase }): ReactNode {
  const t = useText();
  const { amount, termYears } = getRemainingLoan(source, useToday());
  return (
    <ProfileFiguresLoader>
      {(figures) => (
        <LoanForm
          kind="refinancing"
          initialLoan={{
            amount: amount ?? figures.amount,
            propertyValue: source.propertyValue ?? figures.propertyValue,
            termYears,
            fixationYears: source.fixationYears,
            energyClass: source.energyClass,
          }}
          notice={t("loan.prefilled")}
          onSubmit={(input, idempotencyKey) =>
            request(mortgageEndpoints.create, { body: { ...input, refinancesId: source.id }, idempotencyKey })
              .then(cacheCase)
              .then(replaceWithCase)
          }
        />
      )}
    </ProfileFiguresLoader>
  );
}

export function RefinanceScreen(): ReactNode {
  return <CaseLoader>{(source) => <RefinanceForm source={source} />}</CaseLoader>;
}
