import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { FILE_NAME_HEADER } from '@domain/files/files';
import { request } from '@test/support/functions';

export const pdfOf = (size = 2000) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)], size);

export const photo = (format = 'jpeg') =>
  sharp({ create: { width: 1600, height: 900, channels: 3, background: 'teal' } })
    .toFormat(format)
    .toBuffer();

/** Uploads over HTTP, as the app does. Gives the stored file, or `{ reason }`. */
export async function upload(
  person,
  bytes,
  { purpose = 'attachment', name = 'prueba.pdf', uploadId = randomUUID() } = {},
) {
  const response = await request(`uploadFile?purpose=${purpose}&uploadId=${uploadId}`, {
    as: person,
    method: 'POST',
    headers: {
      'Content-Type': 'application/octet-stream',
      [FILE_NAME_HEADER]: encodeURIComponent(name),
    },
    body: bytes,
  });
  const reply = await response.json();
  return reply.error?.details ?? reply;
}

export async function download(path, person) {
  return Buffer.from(await (await request(path, { as: person })).arrayBuffer());
}
