import sharp from 'sharp';
import { HEIGHT, SCENES, WIDTH, type Scene } from './scenes';

/** A 1,200-wide JPEG, as an outlet would publish it. */
export function drawPicture(scene: Scene, seed: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[scene](seed)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
