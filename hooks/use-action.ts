import { useMutation } from "@tanstack/react-query";
import { isRefusal } from "@/lib/api/failure";
import { refreshQueries } from "@/lib/cache";
import { toastFailure } from "@/lib/toast";
import { useFailureText } from "./use-failure-text";

export interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
}

/**
 * Something that a button does outside a form. It stays busy until the screen shows the outcome, and a
 * failure becomes a toast. `changesData: false` suits a download.
 */
export function useAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
  { changesData = true } = {},
): Action<Input> {
  const describe = useFailureText();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: act,
    // A refusal often means that the screen is out of date.
    onSettled: (_result, error) =>
      changesData && (!error || isRefusal(error)) ? refreshQueries() : undefined,
  });

  function run(input: Input): void {
    mutateAsync(input).catch((error: unknown) =>
      toastFailure(describe(error), isRefusal(error) ? undefined : () => run(input)),
    );
  }
  return { run, busy: isPending };
}
