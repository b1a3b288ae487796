import { restorePhoneClocks } from "./simulation/faults";
import { runSimulation } from "./simulation/run-simulation";
import { expect, test } from "./support/fixtures";

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);

test.describe.configure({ mode: "parallel" });
test.afterEach(() => restorePhoneClocks());

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`phones with faults lose nothing and converge (seed ${seed})`, async ({ company }) => {
    const { counts, violations } = await runSimulation(company, { seed });
    test.info().annotations.push({ type: "confirmed", description: JSON.stringify(counts) });

    expect(counts.actions).toBeGreaterThan(20);
    expect(violations).toEqual({
      lostActions: [],
      lostPhotos: [],
      lostPingCount: 0,
      unexpectedFailures: [],
      divergentEntities: [],
    });
  });
}

test("the simulation finds failures when idempotency keys are removed", async ({ company }) => {
  const { violations } = await runSimulation(company, { seed: 1, hasIdempotency: false });

  expect(violations.unexpectedFailures.join()).toContain("already_exists");
});
