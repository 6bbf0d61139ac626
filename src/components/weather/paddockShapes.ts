export const SCENE = { width: 1200, height: 600, horizon: 360 };

const { width, height, horizon } = SCENE;

/** Spreads things about without a pattern, and the same way every time. */
const scatter = (index: number, salt: number): number =>
  Math.abs(Math.sin(index * 127.1 + salt * 311.7) * 43_758.5) % 1;

function repeated(count: number, pathAt: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => pathAt(index)).join('');
}

function oval(x: number, y: number, rx: number, ry: number): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0`;
}

export const HILLS = `M0 330Q160 280 340 318T680 312T960 290T1200 322V${horizon + 20}H0Z`;
export const FIELD = `M0 ${horizon + 8}Q600 ${horizon - 14} ${width} ${horizon + 8}V${height}H0Z`;

export const CROP_ROWS = repeated(61, (index) => {
  const fromCentre = index - 30;
  return `M${width / 2 + fromCentre * 20} ${horizon + 6}L${width / 2 + fromCentre * 120 - 16} ${height}h32Z`;
});

export const GUM_TREES = [70, 130, 405, 800, 1085, 1140]
  .map((x, index) => {
    const top = horizon - 22 - 14 * scatter(index, 1);
    return `M${x - 1.5} ${top}h3V${horizon + 6}h-3Z${oval(x, top - 6, 15, 9)}${oval(x - 11, top + 3, 12, 7)}${oval(x + 12, top + 1, 11, 7)}`;
  })
  .join('');

export const STARS = repeated(70, (index) => {
  const radius = 0.6 + scatter(index, 2);
  return oval(width * scatter(index, 3), 280 * scatter(index, 4), radius, radius);
});

export const RAIN = repeated(
  170,
  (index) => `M${width * scatter(index, 5)} ${height * scatter(index, 6)}l-7 22`,
);

export function clouds(coverPct: number): string {
  return repeated(Math.round(coverPct / 9), (index) => {
    const [x, y] = [(430 + index * 463) % width, 40 + 170 * scatter(index, 7)];
    return oval(x, y, 120, 17) + oval(x - 30, y - 14, 56, 22) + oval(x + 34, y - 10, 48, 17);
  });
}
