import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { PICTURE_FRAMES } from '@domain/files/files';
import { toWebp } from '@server/files/pictures';

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describe('toWebp', () => {
  it('turns a photo upright and drops its EXIF', async () => {
    const photo = await canvas(2400, 1200)
      .withExif({ IFD0: { Artist: 'Yanelis' }, IFD3: { GPSLatitude: '23/1 8/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(photo.includes('Yanelis')).toBe(true);

    const webp = await toWebp(photo, PICTURE_FRAMES.cover.large);

    const { format, width, height, exif } = await sharp(webp).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'webp', width: 600, height: 1200 });
    expect(webp.includes('Yanelis')).toBe(false);
  });

  it('crops an avatar square and never enlarges a logo', async () => {
    const picture = await canvas(300, 200).png().toBuffer();
    const avatar = await toWebp(picture, PICTURE_FRAMES.avatar.small);
    const logo = await toWebp(picture, PICTURE_FRAMES.logo.large);
    expect(await sharp(avatar).metadata()).toMatchObject({ width: 128, height: 128 });
    expect(await sharp(logo).metadata()).toMatchObject({ width: 300, height: 200 });
  });

  it('refuses text, SVG and a photo that was cut short', async () => {
    const whole = await canvas(900, 900).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [Buffer.from('hola'), Buffer.from(svg), whole.subarray(0, 900)]) {
      await expect(toWebp(bytes, PICTURE_FRAMES.cover.small)).rejects.toThrow('pictureUnreadable');
    }
  });

  it('refuses a small file that unpacks to too many pixels', async () => {
    const photo = await canvas(8, 8).jpeg().toBuffer();
    const frameHeader = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(20_000, frameHeader + 5);
    photo.writeUInt16BE(20_000, frameHeader + 7);
    await expect(toWebp(photo, PICTURE_FRAMES.cover.small)).rejects.toThrow('pictureTooLarge');
  });
});
