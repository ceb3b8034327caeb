import { strToU8, unzipSync } from 'fflate';

import { createZipWriter } from './createZipWriter';

it('keeps every file of an archive with more than 65,535', async () => {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter({ write: async (bytes) => void chunks.push(bytes) });

  for (let index = 0; index < 65_536; index += 1) await zip.addFile(`${index}.jpg`, Uint8Array.of(index));
  await zip.finish();

  expect(Object.keys(unzipSync(Buffer.concat(chunks)))).toHaveLength(65_536);
});

it('records the CRC-32 of a file', async () => {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter({ write: async (bytes) => void chunks.push(bytes) });

  await zip.addFile('check.txt', strToU8('123456789'));
  await zip.finish();

  const archive = Buffer.concat(chunks);
  const crcOffset = archive.indexOf('PK\x01\x02') + 16;
  expect(archive.readUInt32LE(crcOffset)).toBe(0xcbf43926);
});

it('rejects when fflate refuses a file', async () => {
  const zip = createZipWriter({ write: async () => {} });

  await expect(zip.addFile('x'.repeat(65_536), Uint8Array.of(1))).rejects.toThrow();
});
