import { posix } from "node:path";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";
import type { ProgressListener } from "../importContext.ts";
import { type InputFile, trackProgress } from "./openFile.ts";

/** A zip file whose entries are addressed by file name, whatever directory holds them. */
export interface ZipArchive extends Disposable {
  hasEntry(name: string): boolean;
  openEntry(name: string): InputFile;
}

export async function openZip(path: string, onProgress: ProgressListener): Promise<ZipArchive> {
  const zipFile = await yauzl.openPromise(path, { autoClose: false }).catch((cause: unknown) => {
    throw new Error("The file is truncated or is not a zip file", { cause });
  });
  const entries = await Array.fromAsync(zipFile.eachEntry());
  const entriesByName = Map.groupBy(entries, (entry) => posix.basename(entry.fileName));

  async function* readEntry(name: string, entry: yauzl.Entry): AsyncGenerator<Buffer> {
    const reportFraction = (fraction: number) => onProgress(`Reading ${name}`, fraction);
    let checksum = 0;
    try {
      const stream = await zipFile.openReadStreamPromise(entry);
      for await (const chunk of trackProgress(stream, entry.uncompressedSize, reportFraction)) {
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    } catch (cause) {
      throw new Error(`${name} in the zip file is corrupt: ${(cause as Error).message}`, { cause });
    }
    // yauzl checks an entry's size, but not its checksum.
    if (checksum !== entry.crc32) throw new Error(`${name} in the zip file fails its checksum`);
  }

  return {
    hasEntry: (name) => entriesByName.has(name),
    openEntry(name) {
      const [entry, duplicate] = entriesByName.get(name) ?? [];
      if (entry === undefined) throw new Error(`The zip file has no ${name}`);
      if (duplicate !== undefined) throw new Error(`The zip file has more than one ${name}`);
      return { name, chunks: readEntry(name, entry) };
    },
    [Symbol.dispose]: () => zipFile.close(),
  };
}
