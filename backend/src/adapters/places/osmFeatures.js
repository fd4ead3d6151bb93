import { firstNotBelow } from './sorted.js';
import { readBlocks } from './osmFile.js';

const OUTLINE_SAMPLES = 4;
const OUTLINE_WAYS = 4;

const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, step) => items[Math.floor((step * items.length) / count)]);

/** The nodes that stand for a way: the middle of a line, or a few around an outline. */
const sampleNodes = ({ refs, tags }) =>
  refs.length > 2 && refs[0] === refs.at(-1) && !tags?.highway
    ? spreadOver(refs.slice(1), OUTLINE_SAMPLES)
    : refs.slice(refs.length >> 1, (refs.length >> 1) + 1);

const outlineWays = ({ members }) =>
  spreadOver(
    members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref),
    OUTLINE_WAYS,
  );

/** Positions for a known list of node ids, at 16 bytes each. A Map tops out at 16 million. */
function createPositionStore(nodeIds) {
  const ids = Float64Array.from(nodeIds).sort();
  const degrees = new Float32Array(ids.length * 2).fill(NaN);
  function slotOf(id) {
    const index = firstNotBelow(ids, id);
    return ids[index] === id ? index * 2 : -1;
  }
  return {
    offer({ id, lat, lon }) {
      const slot = slotOf(id);
      if (slot >= 0) degrees.set([lat, lon], slot);
    },
    /** Null when the extract holds none of the nodes. */
    centreOf(wanted) {
      const slots = wanted.map(slotOf).filter((slot) => slot >= 0 && !Number.isNaN(degrees[slot]));
      const mean = (offset) =>
        slots.reduce((sum, slot) => sum + degrees[slot + offset], 0) / slots.length;
      return slots.length ? { lat: mean(0), lng: mean(1) } : null;
    },
  };
}

/**
 * Yields lists of `{id, tags, point}` for the elements whose tags are wanted. A file lists nodes,
 * then ways, then relations, and each leans on the one before. So it is read three times, and
 * only the positions that will be needed are kept. Nothing is yielded from a damaged file.
 */
export async function* readFeatures(file, isWanted, onProgress) {
  const pass = (step, withTags) => readBlocks(file, withTags, (share) => onProgress(step, share));
  const wanted = ({ type, tags }) =>
    tags && (type !== 'relation' || tags.type === 'multipolygon') && isWanted(tags, type);

  const nodesOfOutlines = new Map();
  for await (const block of pass(1, { node: false, way: false })) {
    for (const element of block.filter(wanted)) {
      for (const wayId of outlineWays(element)) nodesOfOutlines.set(wayId, []);
    }
  }

  const nodeIds = [];
  for await (const block of pass(2, { node: false, relation: false })) {
    for (const way of block.filter(({ type }) => type === 'way')) {
      if (nodesOfOutlines.has(way.id)) nodesOfOutlines.set(way.id, sampleNodes(way));
      if (nodesOfOutlines.has(way.id) || wanted(way)) nodeIds.push(...sampleNodes(way));
    }
  }

  const positions = createPositionStore(nodeIds.splice(0));
  const locate = {
    node: ({ lat, lon }) => ({ lat, lng: lon }),
    way: (way) => positions.centreOf(sampleNodes(way)),
    relation: (relation) =>
      positions.centreOf(outlineWays(relation).flatMap((wayId) => nodesOfOutlines.get(wayId))),
  };
  for await (const block of pass(3, true)) {
    for (const element of block) if (element.type === 'node') positions.offer(element);
    yield block.filter(wanted).map((element) => ({
      id: `${element.type}/${element.id}`,
      type: element.type,
      tags: element.tags,
      point: locate[element.type](element),
    }));
  }
}
