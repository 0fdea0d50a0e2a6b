import type { Stack } from "./stack";

export async function findWorkItemId(
  { services }: Pick<Stack, "services">,
  recordId: string,
): Promise<string> {
  const { rows } = await services.database.pool.query("select id from work_items where record_id = $1", [
    recordId,
  ]);
  return rows[0].id;
}
