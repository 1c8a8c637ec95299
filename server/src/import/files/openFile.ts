import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { createGunzip } from "node:zlib";
import { pipeline, type Readable } from "node:stream";
import type { ProgressListener } from "../importContext.ts";

/** The uncompressed bytes of a file, with the name that messages use for it. */
export interface InputFile {
  name: string;
  chunks: AsyncIterable<Buffer>;
}

/** Yields the chunks of `stream`, and reports the part of `byteCount` that has been read. */
export async function* trackProgress(
  stream: Readable,
  byteCount: number,
  onProgress: (fraction: number) => void,
): AsyncGenerator<Buffer> {
  let readByteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    readByteCount += chunk.length;
    onProgress(readByteCount / byteCount);
    yield chunk;
  }
}

async function* decompress({ name, chunks }: InputFile): AsyncGenerator<Buffer> {
  try {
    // An error in the pipeline also destroys its last stream, so the iteration throws it.
    yield* pipeline(chunks, createGunzip(), () => {});
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`${name} is truncated or is not a gzip file (${reason})`, { cause });
  }
}

/** Opens the file at `path`, and decompresses it when its name ends in ".gz". */
export async function openFile(path: string, onProgress: ProgressListener): Promise<InputFile> {
  const name = basename(path);
  const { size } = await stat(path);
  const chunks = trackProgress(createReadStream(path), size, (fraction) =>
    onProgress(`Reading ${name}`, fraction),
  );
  return { name, chunks: /\.gz$/i.test(name) ? decompress({ name, chunks }) : chunks };
}
