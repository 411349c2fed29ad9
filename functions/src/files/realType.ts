/** The media type that the bytes themselves show, whatever the name or the sender says. */
export async function realType(bytes: Uint8Array): Promise<string | undefined> {
  const { fileTypeFromBuffer } = await import('file-type');
  // It throws on a file that ends inside its own header.
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return type?.mime;
}
