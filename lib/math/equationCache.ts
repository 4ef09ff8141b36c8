import { yieldToEventLoop, type ProgressListener } from '@/lib/common/scheduling';
import { getEquationKey, type EquationRendering, type RichTextAssets } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';
import type { Database } from '@/lib/storage/database';
import { readRenderings, writeRenderings } from '@/lib/storage/equationRepository';
import { runOptionalWrite } from '@/lib/storage/optionalWrite';

const MAX_MEMORY_ENTRY_COUNT = 600;
/** The longest time that rendering blocks touches and progress updates. */
const TIME_SLICE_MS = 50;

type Equation = EquationNode['attrs'];
type Renderings = RichTextAssets['equations'];

/** Looks for renderings in memory, then in SQLite, and loads MathJax only for the remainder. */
export class EquationCache {
  private readonly memory = new Map<string, EquationRendering>();
  private readonly database: Database;
  /** The renderings of the write that is waiting for its transaction. */
  private queuedRenderings: Renderings | null = null;

  constructor(database: Database) {
    this.database = database;
  }

  /** Returns those renderings of `equations` that are in memory. */
  getCachedRenderings(equations: Equation[]): Renderings {
    const renderings: Renderings = {};
    for (const key of equations.map(getEquationKey)) {
      const rendering = this.memory.get(key);
      if (rendering) renderings[key] = rendering;
    }
    return renderings;
  }

  async loadRenderings(equations: Equation[], onProgress?: ProgressListener): Promise<Renderings> {
    const renderings = this.getCachedRenderings(equations);
    const isMissing = (equation: Equation): boolean => !renderings[getEquationKey(equation)];

    if (equations.some(isMissing)) {
      const missingKeys = equations.filter(isMissing).map(getEquationKey);
      Object.assign(renderings, await readRenderings(this.database, missingKeys));
    }
    if (equations.some(isMissing)) {
      const newRenderings = await renderEquations(equations.filter(isMissing), onProgress);
      this.storeInDatabase(newRenderings);
      Object.assign(renderings, newRenderings);
    }
    this.storeInMemory(renderings);
    onProgress?.(1);
    return renderings;
  }

  /** A transaction for each list row would delay every read and save that is queued behind them. */
  private storeInDatabase(renderings: Renderings): void {
    if (this.queuedRenderings) {
      Object.assign(this.queuedRenderings, renderings);
      return;
    }
    const batch = { ...renderings };
    this.queuedRenderings = batch;
    runOptionalWrite(this.database, (transaction) => {
      this.queuedRenderings = null;
      return writeRenderings(transaction, batch);
    });
  }

  private storeInMemory(renderings: Renderings): void {
    // A Map iterates in insertion order, so reinserting leaves the least recently used key first.
    for (const [key, rendering] of Object.entries(renderings)) {
      this.memory.delete(key);
      this.memory.set(key, rendering);
    }
    for (const key of this.memory.keys()) {
      if (this.memory.size <= MAX_MEMORY_ENTRY_COUNT) break;
      this.memory.delete(key);
    }
  }
}

async function renderEquations(
  equations: Equation[],
  onProgress?: ProgressListener,
): Promise<Renderings> {
  const { renderEquation } = await import('./renderEquation');
  const renderings: Renderings = {};
  let sliceStartTime = Date.now();
  for (const [index, equation] of equations.entries()) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(index / equations.length);
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    renderings[getEquationKey(equation)] ??= renderEquation(equation.latex, equation.isDisplay);
  }
  return renderings;
}

const cachesByDatabase = new WeakMap<Database, EquationCache>();

export function getEquationCache(database: Database): EquationCache {
  const cache = cachesByDatabase.get(database) ?? new EquationCache(database);
  cachesByDatabase.set(database, cache);
  return cache;
}
