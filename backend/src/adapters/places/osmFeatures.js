import { readBlocks, readCheckedBlocks } from './osmFile.js';
import { createStreetBook, interpolatedHouses } from './osmHouses.js';
import { isSearchable, translationsOf } from './osmPlaces.js';
import { firstNotBelow } from './sorted.js';

const OUTLINE_SAMPLES = 4;
const OUTLINE_WAYS = 4;
const UNITS_PER_DEGREE = 1e7;
const UNKNOWN = -(2 ** 31);

const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, step) => items[Math.floor((step * items.length) / count)]);

/** The nodes that stand for a way: the middle of a line, or a few around an outline. */
const sampleNodes = ({ refs, tags }) =>
  refs.length > 2 && refs[0] === refs.at(-1) && !tags?.highway
    ? spreadOver(refs.slice(1), OUTLINE_SAMPLES)
    : refs.slice(refs.length >> 1, (refs.length >> 1) + 1);

const isInterpolation = ({ type, tags }) =>
  type === 'way' && Boolean(tags?.['addr:interpolation']) && !tags['addr:housenumber'];

const memberWays = ({ members }) => members.filter(({ type }) => type === 'way');

const outlineWays = (relation) =>
  spreadOver(
    memberWays(relation).filter(({ role }) => role !== 'inner'),
    OUTLINE_WAYS,
  );

/** Positions for a known list of node ids, at 16 bytes each. A Map tops out at 16 million. */
function createPositionStore(nodeIds) {
  const ids = Float64Array.from(nodeIds).sort();
  const lats = new Int32Array(ids.length).fill(UNKNOWN);
  const lngs = new Int32Array(ids.length);
  return {
    offer({ id, lat, lon }) {
      const slot = firstNotBelow(ids, id);
      if (ids[slot] !== id) return;
      lats[slot] = Math.round(lat * UNITS_PER_DEGREE);
      lngs[slot] = Math.round(lon * UNITS_PER_DEGREE);
    },
    /** Null for a node that the extract does not hold. */
    pointOf(id) {
      const slot = firstNotBelow(ids, id);
      if (ids[slot] !== id || lats[slot] === UNKNOWN) return null;
      return { lat: lats[slot] / UNITS_PER_DEGREE, lng: lngs[slot] / UNITS_PER_DEGREE };
    },
  };
}

function centreOf(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return points.length ? { lat: mean('lat'), lng: mean('lng') } : null;
}

/**
 * Yields lists of `{id, type, tags, point, paths, otherStreetNames}` for what is searchable or drawn.
 * Only drawn ones have `paths`: for each way its points, with null for any outside the extract.
 *
 * A file lists nodes, then ways, then relations, and each leans on the one before. So it is read
 * three times, and only the positions that will be needed are kept. A damaged file yields nothing.
 */
export async function* readFeatures(file, isDrawn, onProgress = () => {}) {
  const pass = (step, withTags, read = readBlocks) =>
    read(file, withTags, (share) => onProgress(step, share));
  const streets = createStreetBook(translationsOf);
  const passes = (test) => (element) =>
    element.tags &&
    (element.type !== 'relation' || element.tags.type === 'multipolygon') &&
    test(element.tags, element.type);
  const drawn = passes(isDrawn);
  const wanted = passes((tags, type) => isSearchable(tags, type) || isDrawn(tags, type));

  const nodesOfMembers = new Map();
  for await (const block of pass(1, { node: false, way: false }, readCheckedBlocks)) {
    block.forEach(streets.note);
    for (const relation of block.filter(wanted)) {
      const needed = drawn(relation) ? memberWays(relation) : outlineWays(relation);
      for (const { ref } of needed) nodesOfMembers.set(ref, []);
    }
  }

  const nodeIds = [];
  const tagsOfStops = new Map();
  for await (const block of pass(2, { node: false, relation: false })) {
    for (const way of block.filter(({ type }) => type === 'way')) {
      streets.note(way);
      streets.complete(way);
      if (isInterpolation(way)) for (const ref of way.refs) tagsOfStops.set(ref, undefined);
      if (nodesOfMembers.has(way.id)) nodesOfMembers.set(way.id, way.refs);
      if (nodesOfMembers.has(way.id) || drawn(way) || isInterpolation(way))
        nodeIds.push(...way.refs);
      else if (wanted(way)) nodeIds.push(...sampleNodes(way));
    }
  }

  const { offer, pointOf } = createPositionStore(nodeIds.splice(0));
  const asWay = ({ ref }) => ({ refs: nodesOfMembers.get(ref) });

  function locate(element) {
    if (element.type === 'node') {
      const point = { lat: element.lat, lng: element.lon };
      return { point, paths: drawn(element) ? [[point]] : undefined };
    }
    const waysOf = (members) => (element.type === 'way' ? [element] : members(element).map(asWay));
    return {
      point: centreOf(waysOf(outlineWays).flatMap(sampleNodes).map(pointOf).filter(Boolean)),
      paths: drawn(element) ? waysOf(memberWays).map(({ refs }) => refs.map(pointOf)) : undefined,
    };
  }

  const stopAt = (id) => ({ tags: tagsOfStops.get(id), point: pointOf(id) });

  for await (const block of pass(3, true)) {
    block.forEach(streets.complete);
    for (const node of block.filter(({ type }) => type === 'node')) {
      offer(node);
      if (tagsOfStops.has(node.id)) tagsOfStops.set(node.id, node.tags);
    }
    const mapped = block.filter(wanted).map((element) => ({
      id: `${element.type}/${element.id}`,
      type: element.type,
      tags: element.tags,
      ...locate(element),
    }));
    const implied = block
      .filter(isInterpolation)
      .flatMap((line) => interpolatedHouses(line, line.refs.map(stopAt)));
    yield [...mapped, ...implied].map((feature) => ({
      ...feature,
      otherStreetNames: streets.otherStreetNames(feature.tags),
    }));
  }
}
