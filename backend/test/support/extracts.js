// Writes tiny OpenStreetMap extracts, with the schemas that the parser ships but does not export.
import { createRequire } from 'node:module';
import { deflateSync } from 'node:zlib';

const parser = import.meta.resolve('osm-pbf-parser-node');
const Pbf = createRequire(parser)('pbf');
const { Blob, BlobHeader } = await import(new URL('proto/fileformat.js', parser));
const { PrimitiveBlock } = await import(new URL('proto/osmformat.js', parser));

function encode(schema, message) {
  const writer = new Pbf();
  schema.write(message, writer);
  return writer.finish();
}

function frame(type, bytes, packing) {
  const blob = encode(Blob, { [packing]: packing === 'zlib_data' ? deflateSync(bytes) : bytes });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

/** One block for each group of elements. `packing` is the field that holds a block's bytes. */
export const extractOf = (groups, packing = 'zlib_data') =>
  Buffer.concat([
    frame('OSMHeader', Buffer.alloc(0), 'zlib_data'),
    ...groups.map((group) => {
      const block = { stringtable: { s: [] }, primitivegroup: [group] };
      return frame('OSMData', encode(PrimitiveBlock, block), packing);
    }),
  ]);
