export const WIDTH = 1200;
export const HEIGHT = 800;

const SKIES = [
  ['#4f9fd8', '#d9eef7'],
  ['#f08a4b', '#ffe2b0'],
  ['#5b6fc0', '#f9c6a8'],
  ['#2f8fb8', '#f6ecc9'],
] as const;
const PAINTS = ['#e9a23b', '#3f9c9a', '#d9695f', '#f2dfb4', '#5b8fc7', '#8fb872', '#d98fa6'];

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
/** The same number from 0 to 1 for the same arguments. */
const chance = (seed: number, index: number) =>
  Math.abs(Math.sin(seed * 91.7 + index * 12.9) * 437.5) % 1;
const paint = (index: number) => PAINTS[index % PAINTS.length] ?? '';
const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;
const placed = (x: number, y: number, scale: number, drawing: string) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

function sky(seed: number, [top, bottom]: readonly string[] = SKIES[seed % SKIES.length] ?? []) {
  const cloud = box(0, 0, 190, 36, '#ffffff55', 18) + box(50, -24, 100, 24, '#ffffff55', 12);
  return `<linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${top}"/>
    <stop offset="1" stop-color="${bottom}"/></linearGradient>${box(0, 0, WIDTH, HEIGHT, 'url(#sky)')}
    ${disc(300 + chance(seed, 0) * 600, 200, 66, '#fff8e6')}
    ${repeat(4, (i) => placed(i * 320, 110 + chance(seed, i) * 130, 1, cloud))}`;
}

const PALM =
  shape('M-7 0Q-2-130-3-250H5Q9-130 9 0Z', '#d8cfba') +
  repeat(
    9,
    (i) =>
      `<path transform="translate(0 -250) rotate(${i * 30 - 210})" d="M0 0Q55-30 110 8Q55-4 0 0" fill="#1f5c3a"/>`,
  );

const person = (shirt: string, skin = '#7a4b32') =>
  disc(0, -150, 19, skin) +
  box(-21, -70, 18, 70, '#22304a', 6) +
  box(3, -70, 18, 70, '#22304a', 6) +
  box(-26, -128, 52, 72, shirt, 16);

const car = (body: string) =>
  shape('M0 0Q0-55 70-60L115-112H250L295-62Q395-58 400 0Z', body) +
  shape('M98-62L127-100H180V-62ZM192-62V-100H243L274-62Z', '#dff1f7') +
  box(-8, -12, 416, 14, '#e8e8e8', 7) +
  repeat(2, (i) => disc(90 + i * 220, 4, 36, '#1b1f27') + disc(90 + i * 220, 4, 18, '#f1f1f1'));

function houses(seed: number, wall: (index: number) => string, pane: (index: number) => string) {
  return repeat(6, (house) => {
    const [x, top] = [house * 200, 200 + chance(seed, house) * 110];
    const bays = repeat(3, (bay) => {
      const left = x + 20 + bay * 58;
      const windows = repeat(2, (floor) =>
        box(left + 4, top + 36 + floor * 98, 36, 68, pane(house * 7 + bay * 2 + floor), 12),
      );
      return windows + box(left, 530, 44, 140, '#1d2738cc', 22);
    });
    const rails = repeat(2, (floor) => box(x + 12, top + 88 + floor * 98, 176, 18, '#ffffff66'));
    return (
      box(x, top, 200, 500, wall(house)) + box(x - 4, top, 208, 14, '#ffffff88') + bays + rails
    );
  });
}

/** Drawings that stand in for the invented outlets' photographs. */
export const SCENES = {
  street: (seed: number) =>
    sky(seed) +
    houses(
      seed,
      (i) => paint(seed + i),
      () => '#27415c',
    ) +
    box(0, 630, WIDTH, 170, '#5d6470') +
    placed(400, 670, 1, car(seed % 2 ? '#c8372d' : '#128a94')) +
    repeat(3, (i) => placed(150 + i * 410 - (i % 2) * 300, 665, 0.75, person(paint(seed + i + 3)))),
  blackout: (seed: number) =>
    sky(seed, ['#0a1433', '#3b4580']) +
    houses(
      seed,
      (i) => (i % 2 ? '#1b2748' : '#243258'),
      (i) => (chance(seed, i) > 0.72 ? '#ffc45c' : '#0e162e'),
    ) +
    box(0, 630, WIDTH, 170, '#10172b') +
    repeat(3, (i) => disc(600, 600, 50 + i * 55, '#ffb84d2b')) +
    repeat(4, (i) => placed(465 + i * 90, 690, 0.9, person(paint(i)))),
  seawall: (seed: number) =>
    sky(seed) +
    box(0, 450, WIDTH, 350, '#17698f') +
    repeat(40, (i) => box(chance(seed, i) * 1150, 462 + i * 5, 70, 3, '#ffffff55')) +
    shape('M560 470L620 400H700V370H1000V400H1200V480Z', '#8c7a5e') +
    shape('M720 370L732 190H768L780 370Z', '#f3e7cc') +
    box(724, 156, 52, 38, '#34435a', 12) +
    repeat(3, (i) => placed(330 + i * 78, 690, 1.15, person(paint(seed + i)))) +
    box(0, 625, WIDTH, 175, '#b9a98c') +
    box(0, 625, WIDTH, 22, '#dccfb4'),
  valley: (seed: number) =>
    sky(seed) +
    repeat(5, (i) =>
      box(i * 260 - 50, 250 + chance(seed, i) * 110, 300, 500, i % 2 ? '#3c7a58' : '#589470', 140),
    ) +
    box(0, 510, WIDTH, 290, '#a4552f') +
    repeat(13, (i) => shape(`M${i * 100 - 20} 510h44L${i * 190 - 480} 800h-120Z`, '#5fa043')) +
    shape('M470 530L570 410H700L780 530Z', '#6b4a2c') +
    shape('M470 530L570 410L650 530Z', '#d9c08a') +
    repeat(4, (i) =>
      placed(120 + i * 250 + (i > 1 ? 220 : 0), 560, 0.9 + chance(seed, i) * 0.4, PALM),
    ),
  market: (seed: number) =>
    box(0, 0, WIDTH, HEIGHT, '#3a2f33') +
    repeat(2, (i) => placed(460 + i * 290, 640, 2, person(paint(seed + i * 3), '#a56a45'))) +
    repeat(12, (i) => box(i * 100, -60, 100, 300, i % 2 ? '#fbf0d9' : paint(seed % 3), 50)) +
    repeat(5, (crate) => {
      const fruit =
        ['#f29e1f', '#d8432f', '#7fb23c', '#f4d03f', '#9c5a8c'][(crate + seed) % 5] ?? '';
      const pile = repeat(15, (i) => {
        const [x, y] = [
          crate * 240 + 40 + (i % 5) * 40,
          490 + Math.floor(i / 5) * 34 + chance(crate, i) * 14,
        ];
        return (
          disc(x, y + 3, 27, '#00000044') +
          disc(x, y, 25, fruit) +
          disc(x - 8, y - 8, 6, '#ffffff66')
        );
      });
      return (
        pile +
        box(crate * 240 + 8, 580, 224, 220, '#b9834f', 8) +
        box(crate * 240 + 70, 610, 100, 56, '#fbf0d9', 6)
      );
    }),
  assembly: (seed: number) =>
    sky(seed) +
    box(594, 110, 12, 60, '#e6dcc4') +
    box(505, 160, 190, 300, '#f1e8d2', 95) +
    box(485, 270, 230, 110, '#e2d6ba') +
    repeat(8, (i) => box(500 + i * 27, 286, 12, 76, '#8f8468')) +
    box(170, 380, 860, 220, '#f1e8d2') +
    repeat(20, (i) => box(195 + i * 41.5, 425, 20, 150, '#9b9074')) +
    box(0, 595, WIDTH, 205, '#8d9096') +
    repeat(2, (i) => placed(110 + i * 980, 620, 1.35, PALM)) +
    repeat(17, (i) =>
      placed(30 + i * 72, 770 + chance(seed, i) * 50, 1.2, person(paint(seed + i))),
    ),
  stage: (seed: number) =>
    box(0, 0, WIDTH, HEIGHT, seed % 2 ? '#2a1646' : '#10304a') +
    box(0, 620, WIDTH, 180, '#7a4526') +
    repeat(3, (i) => shape(`M${300 + i * 300} 0L${230 + i * 220} 680h300Z`, '#ffd98a38')) +
    repeat(3, (i) => placed(380 + i * 220, 660, 2.1, person(paint(seed + i * 2), '#a56a45'))) +
    disc(365, 510, 48, '#d98b32') +
    disc(372, 508, 14, '#3a2114') +
    box(395, 498, 120, 14, '#3a2114') +
    repeat(
      2,
      (i) =>
        box(752 + i * 72, 520, 64, 150, '#c0472e', 24) +
        box(752 + i * 72, 516, 64, 20, '#f4e6c8', 10),
    ) +
    repeat(8, (i) =>
      box((i < 4 ? 0 : 840) + i * 45, -40, 46, 760, i % 2 ? '#8f1d2c' : '#b02a37', 22),
    ),
};

export type Scene = keyof typeof SCENES;
