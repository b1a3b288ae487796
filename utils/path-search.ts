/** Iterated local search for the shortest path through all nodes, between two fixed ends. */

const NEIGHBOR_COUNT = 8;
const PERTURBATIONS_PER_NODE = 30;
const MAX_PERTURBATION_COUNT = 3_000;
const MAX_SEGMENT_LENGTH = 30;
const MIN_GAIN = 1e-6;
/** The search continues from a path up to this much longer than the best, to leave local optima. */
const ACCEPTED_LENGTH_RATIO = 1.02;

type Graph = { distances: readonly number[][]; neighbors: readonly number[][] };

type Path = { nodes: number[]; indexByNode: number[]; length: number };

/** Park-Miller generator with a fixed seed. The returned function gives 0 <= n < `limit`. */
function createRandomInteger(): (limit: number) => number {
  let state = 1;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function createGraph(distances: readonly number[][]): Graph {
  const neighbors = distances.map((row, node) =>
    [...row.keys()]
      .filter((other) => other !== node)
      .sort((a, b) => row[a]! - row[b]!)
      .slice(0, NEIGHBOR_COUNT),
  );
  return { distances, neighbors };
}

function copyPath({ nodes, indexByNode, length }: Path): Path {
  return { nodes: nodes.slice(), indexByNode: indexByNode.slice(), length };
}

/** Returns how much shorter the path gets when the nodes from `first` to `last` are reversed. */
function computeReversalGain(
  { distances }: Graph,
  { nodes }: Path,
  first: number,
  last: number,
): number {
  const fromBefore = distances[nodes[first - 1]!]!;
  const fromAfter = distances[nodes[last + 1]!]!;
  const firstNode = nodes[first]!;
  const lastNode = nodes[last]!;
  return (
    fromBefore[firstNode]! + fromAfter[lastNode]! - fromBefore[lastNode]! - fromAfter[firstNode]!
  );
}

/** Reverses the nodes from `first` to `last`, and adds the ends of the new edges to `changedNodes`. */
function reverseSegment(
  graph: Graph,
  path: Path,
  first: number,
  last: number,
  changedNodes: number[],
): void {
  const { nodes, indexByNode } = path;
  path.length -= computeReversalGain(graph, path, first, last);
  changedNodes.push(nodes[first - 1]!, nodes[first]!, nodes[last]!, nodes[last + 1]!);
  for (let left = first, right = last; left < right; left++, right--) {
    const leftNode = nodes[left]!;
    const rightNode = nodes[right]!;
    nodes[left] = rightNode;
    nodes[right] = leftNode;
    indexByNode[rightNode] = left;
    indexByNode[leftNode] = right;
  }
}

/** Applies the first 2-opt move that joins `node` to one of its neighbors and shortens the path. */
function improveNode(graph: Graph, path: Path, node: number, changedNodes: number[]): void {
  const { nodes, indexByNode } = path;
  const index = indexByNode[node]!;
  const distances = graph.distances[node]!;
  for (let step = -1; step <= 1; step += 2) {
    const adjacentNode = nodes[index + step];
    if (adjacentNode === undefined) continue;
    for (const neighbor of graph.neighbors[node]!) {
      if (distances[neighbor]! >= distances[adjacentNode]!) break;
      const neighborIndex = indexByNode[neighbor]!;
      const first = Math.min(index, neighborIndex) + (step > 0 ? 1 : 0);
      const last = Math.max(index, neighborIndex) - (step > 0 ? 0 : 1);
      const isMovable = first > 0 && last < nodes.length - 1;
      if (isMovable && computeReversalGain(graph, path, first, last) > MIN_GAIN) {
        return reverseSegment(graph, path, first, last, changedNodes);
      }
    }
  }
}

function improvePath(graph: Graph, path: Path, changedNodes: number[]): void {
  while (changedNodes.length > 0) improveNode(graph, path, changedNodes.pop()!, changedNodes);
}

/** Swaps two adjacent random segments (a double bridge), which no single 2-opt move undoes. */
function perturbPath(
  graph: Graph,
  path: Path,
  getRandomInteger: (limit: number) => number,
): number[] {
  const lastMovable = path.nodes.length - 2;
  const first = 1 + getRandomInteger(lastMovable - 1);
  const middle = first + getRandomInteger(Math.min(MAX_SEGMENT_LENGTH, lastMovable - first));
  const last = middle + 1 + getRandomInteger(Math.min(MAX_SEGMENT_LENGTH, lastMovable - middle));
  const changedNodes: number[] = [];
  reverseSegment(graph, path, first, middle, changedNodes);
  reverseSegment(graph, path, middle + 1, last, changedNodes);
  reverseSegment(graph, path, first, last, changedNodes);
  return [...new Set(changedNodes)];
}

/**
 * Returns an order of the nodes of the symmetric matrix `distances` that keeps the first and last
 * in place and is no longer than 0, 1, 2, ...
 */
export function searchShortestPath(distances: readonly number[][]): number[] {
  const nodes = [...distances.keys()];
  if (nodes.length < 4) return nodes;
  const graph = createGraph(distances);
  const getRandomInteger = createRandomInteger();
  const length = nodes.slice(1).reduce((sum, node) => sum + distances[node - 1]![node]!, 0);
  let current: Path = { nodes, indexByNode: nodes.slice(), length };
  improvePath(graph, current, nodes.slice());

  let best = current;
  const perturbationCount = Math.min(nodes.length * PERTURBATIONS_PER_NODE, MAX_PERTURBATION_COUNT);
  for (let count = 0; count < perturbationCount; count++) {
    const candidate = copyPath(current);
    improvePath(graph, candidate, perturbPath(graph, candidate, getRandomInteger));
    if (candidate.length <= best.length * ACCEPTED_LENGTH_RATIO) current = candidate;
    if (candidate.length < best.length - MIN_GAIN) best = candidate;
  }
  return best.nodes;
}
