import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { StartupError } from '../../errors.js';

const CHUNK_BYTES = 256 * 1024;
const TYPE_ORDER = ['node', 'way', 'relation'];
// A whole extract has nearly as many nodes as its ways have corners.
const MOST_CORNERS_PER_NODE = 4;
const OPEN_FAILURES = {
  ENOENT: 'there is no such file',
  EACCES: 'you may not read it',
  EISDIR: 'it is a folder',
};

const unreadable = (file, cause) => new StartupError(`Cannot import ${file}: ${cause}.`);

const convertWith = (command, file) =>
  `Run \`osmium ${command} "${file}" -o converted.osm.pbf\`, and import converted.osm.pbf`;

/** The parser throws from inside its stream, where nothing could catch it. */
class Parser extends OSMTransform {
  constructor(file, withTags) {
    super({ withTags }, { readableHighWaterMark: 2 });
    this.file = file;
  }

  _transform(chunk, encoding, done) {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      const cause = /^inflating .* not implemented$/.test(error.message)
        ? `it is not compressed with zlib. ${convertWith('cat', this.file)}`
        : `it is damaged (${error.message}). Download it again`;
      done(unreadable(this.file, cause));
    }
  }

  _flush(done) {
    try {
      super._flush(done);
    } catch {
      done(unreadable(this.file, 'it is cut short. Download it again'));
    }
  }
}

/** Refuses anything that does not begin as a PBF extract does. */
export async function checkExtract(file) {
  let handle;
  try {
    handle = await open(file);
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(32), 0, 32, 0);
    if (!bytesRead) throw unreadable(file, 'it is empty');
    if (buffer.readUInt16BE(0) !== 0 || !buffer.includes('OSMHeader')) {
      throw unreadable(file, 'it is not an OpenStreetMap extract in the .osm.pbf format');
    }
  } catch (error) {
    throw error.code ? unreadable(file, OPEN_FAILURES[error.code] ?? error.code) : error;
  } finally {
    await handle?.close();
  }
}

/** Yields the file's elements a block at a time, and reports the share of it that has been read. */
export async function* readBlocks(file, withTags, onProgress) {
  await checkExtract(file);
  const handle = await open(file);
  const { size } = await handle.stat();
  const bytes = handle.createReadStream({ highWaterMark: CHUNK_BYTES });
  // A failure reaches the loop below, through the parser.
  for await (const block of pipeline(bytes, new Parser(file, withTags), () => {})) {
    yield block;
    onProgress(bytes.bytesRead / size);
  }
}

/** `readBlocks`, refusing a valid file of which only a small part could be imported. */
export async function* readCheckedBlocks(file, withTags, onProgress) {
  let [reached, nodes, corners] = [0, 0, 0];
  for await (const block of readBlocks(file, withTags, onProgress)) {
    for (const { type, refs } of block.filter((element) => element.type)) {
      if (TYPE_ORDER.indexOf(type) < reached)
        throw unreadable(file, `it is not sorted. ${convertWith('sort', file)}`);
      reached = TYPE_ORDER.indexOf(type);
      if (type === 'node') nodes++;
      corners += refs?.length ?? 0;
    }
    yield block;
  }
  if (corners <= nodes * MOST_CORNERS_PER_NODE) return;
  throw unreadable(
    file,
    'most nodes of its ways are missing, as when locations are stored on the ways. Import the ' +
      'extract that it was made from, or make it again with `osmium add-locations-to-ways ' +
      '--keep-untagged-nodes ORIGINAL.osm.pbf -o converted.osm.pbf`',
  );
}
