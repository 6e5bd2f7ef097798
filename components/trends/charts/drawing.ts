import type { Axis } from '@/components/trends/charts/axes';
import { sizes, space, typeScale, type Theme } from '@/constants/theme';

export const LINE_WIDTH = 2;
export const DOT_RADIUS = 3.5;
export const SMALL_DOT_RADIUS = 2;
export const LABEL_SIZE = typeScale.tiny.fontSize;

/** A place in the terms of a chart's axes. */
export interface Point {
  x: number;
  y: number;
}

/** The plotted area of a chart, and where the axes' values fall in it. */
export interface Frame {
  xAxis: Axis;
  yAxis: Axis;
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: (value: number) => number;
  y: (value: number) => number;
}

/** A filled SVG path. */
export interface Shape {
  d: string;
  fill: string;
  opacity?: number;
}

export interface Trace {
  color: string;
  /** The line breaks between one stretch and the next. */
  stretches: Point[][];
}

/** A chart as plain data, which the phone and the report each draw in their own way. */
export interface Drawing {
  xAxis: Axis;
  yAxis: Axis;
  traces?: Trace[];
  /** Behind the traces. */
  areas?: (frame: Frame) => Shape[];
  /** In front of them. */
  dots?: (frame: Frame) => Shape[];
}

export function frameOf({ xAxis, yAxis }: Drawing, width: number, height: number): Frame {
  const [left, right, top, bottom] = [space.xl, width - space.xs, space.sm, height - space.lg];
  const along = ({ min, max }: Axis, value: number): number => (value - min) / (max - min);
  return {
    xAxis,
    yAxis,
    left,
    right,
    top,
    bottom,
    x: (value) => left + along(xAxis, value) * (right - left),
    y: (value) => bottom - along(yAxis, value) * (bottom - top),
  };
}

export function boxPath(left: number, top: number, right: number, bottom: number): string {
  return `M${left},${top}H${right}V${bottom}H${left}Z`;
}

export function linePath(frame: Frame, points: Point[]): string {
  return `M${points.map(({ x, y }) => `${frame.x(x)},${frame.y(y)}`).join('L')}`;
}

export function dotsPath(frame: Frame, points: Point[], radius: number): string {
  const half = `a${radius},${radius} 0 1 0`;
  return points
    .map(
      ({ x, y }) =>
        `M${frame.x(x) - radius},${frame.y(y)}${half} ${2 * radius},0${half} ${-2 * radius},0Z`,
    )
    .join('');
}

export function gridOf({ left, right, bottom, yAxis, y }: Frame, { colors }: Theme): Shape {
  const heights = [bottom, ...yAxis.ticks.map(({ value }) => y(value))];
  const lines = heights.map((height) =>
    boxPath(left, height - sizes.line / 2, right, height + sizes.line / 2),
  );
  return { d: lines.join(''), fill: colors.border };
}

interface AxisLabel extends Point {
  text: string;
  anchor: 'middle' | 'end';
}

export function labelsOf(frame: Frame): AxisLabel[] {
  return [
    ...frame.xAxis.ticks.map(({ value, label }): AxisLabel => ({
      text: label,
      anchor: 'middle',
      x: frame.x(value),
      y: frame.bottom + space.xs + space.xxs + LABEL_SIZE,
    })),
    ...frame.yAxis.ticks.map(({ value, label }): AxisLabel => ({
      text: label,
      anchor: 'end',
      x: frame.left - space.sm,
      y: frame.y(value) + LABEL_SIZE / 3,
    })),
  ];
}
