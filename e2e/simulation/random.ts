export interface Random {
  /** Returns true with the given probability. */
  drawChance(probability: number): boolean;
  drawInteger(limit: number): number;
  drawElement<T>(values: readonly T[]): T | undefined;
}

/** A Park-Miller generator. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = (seed * 2_654_435_761 + 1) % modulus;
  const drawFraction = (): number => (state = (state * 48_271) % modulus) / modulus;
  const drawInteger = (limit: number): number => Math.floor(drawFraction() * limit);
  return {
    drawInteger,
    drawChance: (probability) => drawFraction() < probability,
    drawElement: (values) => values[drawInteger(values.length)],
  };
}
