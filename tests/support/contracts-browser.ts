import type { App } from "@/tests/e2e/app";

export async function drawSignature({ page }: App, padLabel: string) {
  const pad = page.getByRole("img", { name: padLabel });
  await pad.hover({ position: { x: 50, y: 70 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 0; step < 24; step++)
    await page.mouse.move(x + 35 + 8 * step + 15 * Math.cos(step), y + 70 + 30 * Math.sin(step));
  await page.mouse.up();
}
