import {
  frameOf,
  gridOf,
  LABEL_SIZE,
  labelsOf,
  LINE_WIDTH,
  linePath,
  type Drawing,
  type Shape,
} from '@/components/trends/charts/drawing';
import { html, type Html } from '@/components/trends/report/html';
import { PAPER } from '@/components/trends/report/styles';

const WIDTH = 720;

function paths(shapes: Shape[] = []): Html[] {
  return shapes.map(
    ({ d, fill, opacity = 1 }) => html`<path d="${d}" fill="${fill}" opacity="${opacity}" />`,
  );
}

export function printedChart(drawing: Drawing, height: number): Html {
  const frame = frameOf(drawing, WIDTH, height);
  const lines = drawing.traces?.map(({ color, stretches }) => {
    const d = stretches.map((stretch) => linePath(frame, stretch));
    return html`<path d="${d}" fill="none" stroke="${color}" stroke-width="${LINE_WIDTH}" />`;
  });
  const labels = labelsOf(frame).map(
    ({ x, y, anchor, text }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`<svg
    viewBox="0 0 ${WIDTH} ${height}"
    font-size="${LABEL_SIZE}"
    fill="${PAPER.tones.neutral.strong}"
    stroke-linejoin="round"
  >
    ${[paths([gridOf(frame, PAPER)]), paths(drawing.areas?.(frame)), lines, paths(drawing.dots?.(frame)), labels]}
  </svg>`;
}
