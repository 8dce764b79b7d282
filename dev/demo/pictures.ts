import sharp from 'sharp';

const [WIDTH, HEIGHT, GROUND] = [1200, 900, 690];

/** A house as far as a stage (2 to 8), or a close-up of some work. */
export type Scene = number | 'rebar' | 'tiles' | 'pipes' | 'wires' | 'floor' | 'crack' | 'mended';

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const box = (x: number, y: number, width: number, height: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const stroke = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const blob = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

function courses(
  x: number,
  y: number,
  columns: number,
  rows: number,
  [width, height]: number[],
  fills: string[],
): string {
  return times(rows * columns, (index) => {
    const row = Math.floor(index / columns);
    return box(
      x + (index % columns) * width - (row % 2) * (width / 2),
      y + row * height,
      width - 5,
      height - 5,
      fills[(index * 7 + row) % fills.length],
      4,
    );
  });
}

const palm = (x: number, top: number): string =>
  stroke(`M${x} ${GROUND}Q${x - 20} ${top + 150} ${x + 10} ${top}`, '#8B6B4A', 16) +
  times(7, (leaf) =>
    stroke(
      `M${x + 10} ${top}q${(leaf - 3) * 26} -70 ${(leaf - 3) * 42} ${Math.abs(leaf - 3) * 34 - 60}`,
      leaf % 2 ? '#2F7D4B' : '#41A062',
      18,
    ),
  );

function house(stage: number, roof: string): string {
  const parts: [from: number, until: number, drawing: string][] = [
    [
      2,
      2,
      times(
        5,
        (at) =>
          box(300 + at * 142, 600, 34, 70, '#B4B8BD') +
          times(3, (bar) => stroke(`M${306 + at * 142 + bar * 11} 600v-130`, '#7A4A32', 4)),
      ),
    ],
    [
      2,
      2,
      box(588, 380, 26, 230, '#9A6B45') +
        box(580, 470, 42, 16, '#EF4444') +
        box(580, 486, 42, 16, '#FACC15') +
        stroke('M601 470q-60-50-64-130M601 470q60-50 64-130', '#41A062', 16),
    ],
    [5, 5, box(300, 350, 602, 320, '#E7D5C0') + courses(330, 355, 13, 13, [43, 24], ['#C8693F', '#D3794C', '#BE5F38'])],
    [
      3,
      5,
      times(5, (at) => box(300 + at * 142, 340, 34, 330, '#B4B8BD')) +
        box(290, 490, 622, 30, '#A2A7AE') +
        box(290, 335, 622, 26, '#A2A7AE'),
    ],
    [
      6,
      8,
      box(300, 345, 602, 325, stage > 6 ? '#FBF5E9' : '#C9CBCD') +
        box(290, 495, 622, 16, stage > 6 ? '#D9C9AC' : '#B0B3B7'),
    ],
    [
      5,
      8,
      times(8, (at) =>
        at === 5
          ? box(490, 545, 80, 125, stage > 6 ? '#7C4A2D' : '#3F3F46')
          : box(348 + (at % 4) * 142, at < 4 ? 390 : 545, 80, 76, stage > 6 ? '#7FB6D9' : '#3F3F46', 3),
      ),
    ],
    [
      4,
      4,
      stroke('M250 340L450 195H750L950 340Z', '#64748B', 9) +
        times(9, (at) => stroke(`M${290 + at * 78} 340L${455 + at * 36} 195`, '#64748B', 6)) +
        `<path d="M245 345L450 190H600V345Z" fill="${roof}"/>`,
    ],
    [
      5,
      8,
      `<path d="M240 350L450 190H750L960 350Z" fill="${roof}"/>` +
        times(4, (at) => stroke(`M${410 - at * 42} ${222 + at * 32}H${790 + at * 42}`, '#00000022', 4)),
    ],
    [
      3,
      6,
      times(2, (at) => stroke(`M${925 + at * 70} 690V370`, '#EAB308', 7)) +
        times(3, (at) => stroke(`M925 ${400 + at * 95}h70l-70 95`, '#EAB308', 5)),
    ],
    [2, 8, box(275, 665, 652, 30, '#9CA1A8')],
    [
      2,
      6,
      `<path d="M90 800Q190 660 300 800Z" fill="#E3C48D"/>` + courses(930, 740, 4, 3, [46, 24], ['#C8693F', '#D3794C']),
    ],
    [
      8,
      8,
      `<path d="M490 695h80l70 205H420Z" fill="#E2DED5"/>` +
        times(7, (at) => (at === 2 ? '' : blob(320 + at * 98, 690, 42, 30, '#3F9B5B'))),
    ],
  ];
  return parts.map(([from, until, drawing]) => (stage >= from && stage <= until ? drawing : '')).join('');
}

function site(stage: number, take: number, roof: string): string {
  const [high, low] = [
    ['#6DB3EA', '#E3F3FD'],
    ['#8FBFE6', '#FDEBD0'],
    ['#A9C4D9', '#F1F5F9'],
  ][take % 3];
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset="0.75" stop-color="${low}"/></linearGradient>
    ${box(0, 0, WIDTH, HEIGHT, 'url(#sky)')}
    ${times(4, (at) => blob((take * 170 + at * 330) % WIDTH, 110 + (at % 2) * 90, 110, 26, '#FFFFFFB0'))}
    ${times(12, (at) => blob(at * 110, GROUND - 20, 95, 60 + ((at * 37) % 50), at % 2 ? '#7DB68A' : '#93C49B'))}
    ${box(0, GROUND - 10, WIDTH, HEIGHT, stage === 8 ? '#7CC075' : '#C79A6B')}${palm(140, 380)}${palm(1080, 330)}${house(stage, roof)}`;
}

const wall = box(0, 0, WIDTH, HEIGHT, '#E7D5C0') + courses(0, 0, 9, 14, [150, 66], ['#C8693F', '#D3794C', '#BE5F38']);
const column =
  box(0, 0, WIDTH, HEIGHT, '#D8DADC') + box(380, 0, 440, HEIGHT, '#B4B8BD') + box(760, 0, 60, HEIGHT, '#A2A7AE');

const closeUps: Record<Exclude<Scene, number>, string> = {
  rebar:
    box(0, 0, WIDTH, HEIGHT, '#B98B5E') +
    box(110, 70, 980, 760, '#D9B77E') +
    box(150, 110, 900, 680, '#8E9298') +
    times(9, (at) => stroke(`M${200 + at * 100} 130v640M170 ${150 + at * 75}h860`, '#6B3F2A', 14)),
  tiles: box(0, 0, WIDTH, HEIGHT, '#6F2C1E') + courses(0, 0, 11, 8, [120, 116], ['#B5482F', '#C0553A', '#A9412A']),
  pipes:
    wall +
    stroke('M0 640H420V250H800V900M800 450H1200', '#8E9298', 90) +
    stroke('M0 640H420V250H800V900M800 450H1200', '#2E9BD6', 44) +
    blob(610, 250, 40, 40, '#D4A017'),
  wires:
    wall +
    times(
      3,
      (at) =>
        stroke(`M${330 + at * 270} 0V520`, '#8E9298', 60) +
        stroke(`M${330 + at * 270} 0V520`, '#FACC15', 22) +
        box(270 + at * 270, 500, 120, 150, '#F8FAFC', 12) +
        box(290 + at * 270, 520, 80, 110, '#475569', 6),
    ),
  floor:
    box(0, 0, WIDTH, HEIGHT, '#9CA1A8') +
    courses(0, 0, 5, 4, [300, 180], ['#EFE7DA', '#E6DCCB', '#F4EEE4']) +
    stroke('M250 800L850 760', '#FACC15', 36),
  crack:
    column +
    stroke('M520 130l50 120-40 90 80 130-30 110 70 170M610 470l80 30', '#3F3F46', 9) +
    stroke('M600 80C330 90 360 820 610 810S860 80 600 80', '#EF4444', 8),
  mended: column + box(480, 100, 240, 690, '#C2C5C9', 60),
};

/** A drawn site picture, as a JPEG. Each `take` of a scene is framed and lit a little differently. */
export function drawPicture(scene: Scene, take = 0, roof = '#B5482F'): Promise<Buffer> {
  const drawing = typeof scene === 'number' ? site(scene, take, roof) : closeUps[scene];
  const margin = (take % 4) * 24;
  const view = [margin * (take % 3), margin * 0.75, WIDTH - 2 * margin, HEIGHT - 1.5 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="${view}">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawFloorPlan(revision: number): Promise<Buffer> {
  const kitchen = 700 - revision * 60;
  const walls = `M150 130H1050V770H640M540 770H150V130M${kitchen} 130V360M${kitchen} 450H1050M150 450H330M420 450V130M820 540V770`;
  const grid = times(12, (at) => stroke(`M${at * 100} 0V900M0 ${at * 100}H1200`, '#DBEAFE', 2));
  const stairs = times(7, (at) => stroke(`M170 ${560 + at * 28}h130`, '#1E3A8A', 3));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${box(0, 0, WIDTH, HEIGHT, 'white')}${grid}${stairs}${stroke(walls, '#1E3A8A', 14)}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
