import { clamp } from '@/lib/common/numbers';

import { convertToPosition } from './axes';
import { compileGraph, type GraphSource } from './compileGraph';
import { GRID_SIZE, type Axes } from './figure';
import { interpolatePosition, type Vector } from './vector';

const INTERVAL_COUNT = 200;
/** Samples are joined only when their visible heights differ by at most this many figure units. */
const MAX_JOINED_RISE = 4;
/** A rise that survives this many bisections is a jump or an asymptote. */
const MAX_BISECTION_DEPTH = 24;
/** Bounds the work for a function such as tan(1000x). */
const MAX_BISECTION_COUNT = 8000;

function sampleFunction(evaluate: (x: number) => number, axes: Axes): Vector[][] {
  const { x: left, y: top } = convertToPosition(axes, axes.xMin, axes.yMax);
  const { x: right, y: bottom } = convertToPosition(axes, axes.xMax, axes.yMin);
  const branches: Vector[][] = [];
  let bisectionCount = 0;

  function takeSample(x: number): Vector {
    const yValue = evaluate((x / GRID_SIZE) * axes.step);
    return { x, y: Number.isFinite(yValue) ? convertToPosition(axes, 0, yValue).y : NaN };
  }

  function clipSample(sample: Vector, other: Vector): Vector {
    const y = clamp(sample.y, top, bottom);
    if (y === sample.y) return sample;
    return { ...interpolatePosition(sample, other, (y - sample.y) / (other.y - sample.y)), y };
  }

  function joinSamples(start: Vector, end: Vector): void {
    if (Math.max(start.y, end.y) < top || Math.min(start.y, end.y) > bottom) return;
    const lastBranch = branches.at(-1);
    if (lastBranch?.at(-1) === start) lastBranch.push(clipSample(end, start));
    else branches.push([clipSample(start, end), clipSample(end, start)]);
  }

  function traceInterval(start: Vector, end: Vector, depth: number): void {
    if (Number.isNaN(start.y) && Number.isNaN(end.y)) return;
    const rise = Math.abs(clamp(end.y, top, bottom) - clamp(start.y, top, bottom));
    if (rise <= MAX_JOINED_RISE) return joinSamples(start, end);
    if (depth === MAX_BISECTION_DEPTH) return;
    if (++bisectionCount > MAX_BISECTION_COUNT) return;
    const middle = takeSample((start.x + end.x) / 2);
    traceInterval(start, middle, depth + 1);
    traceInterval(middle, end, depth + 1);
  }

  let previousSample = takeSample(left);
  for (let index = 1; index <= INTERVAL_COUNT; index++) {
    const sample = takeSample(left + ((right - left) * index) / INTERVAL_COUNT);
    traceInterval(previousSample, sample, 0);
    previousSample = sample;
  }
  // Part of a graph would mislead, so one that exceeds the bound is not drawn at all.
  return bisectionCount > MAX_BISECTION_COUNT ? [] : branches;
}

/**
 * Returns the continuous branches of a graph inside `axes`, in figure units.
 * Throws `ExpressionSyntaxError` when its expression cannot be drawn.
 */
export function sampleGraph(source: GraphSource, axes: Axes): Vector[][] {
  const graph = compileGraph(source);
  if (graph.type === 'function') return sampleFunction(graph.evaluate, axes);
  const { xValue } = graph;
  const ends = [axes.yMin, axes.yMax].map((yValue) => convertToPosition(axes, xValue, yValue));
  return xValue >= axes.xMin && xValue <= axes.xMax ? [ends] : [];
}

const samplesByGraph = new WeakMap<GraphSource, { axes: Axes; branches: Vector[][] }>();

/** Like `sampleGraph`, but reuses the result while `graph` and `axes` are the same objects. */
export function getGraphBranches(graph: GraphSource, axes: Axes | null): Vector[][] {
  if (!axes || axes.isNumberLine) return [];
  const cached = samplesByGraph.get(graph);
  if (cached?.axes === axes) return cached.branches;
  const branches = sampleGraph(graph, axes);
  samplesByGraph.set(graph, { axes, branches });
  return branches;
}
