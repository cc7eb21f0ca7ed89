export type Ink =
  | 'page'
  | 'panel'
  | 'glass'
  | 'line'
  | 'edge'
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'tint'
  | 'real'
  | 'caution'
  | 'danger';

export type Palette = Readonly<Record<Ink, string>>;
export type Point = readonly [x: number, y: number];

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Stroke {
  readonly d: string;
  readonly id?: string;
  readonly stroke?: Ink;
  readonly fill?: Ink;
  readonly width?: number;
  readonly dash?: string;
  readonly opacity?: number;
}

export interface Label {
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly size: number;
  readonly ink: Ink;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly bold?: boolean;
}

/** Geometry that the screen and the PDF both paint. Labels go over the strokes. */
export interface Drawing extends Size {
  readonly strokes: readonly Stroke[];
  readonly labels: readonly Label[];
}

/** The visible part of the time axis. `start` is a fraction of the whole span. */
export interface TimeView {
  readonly zoom: number;
  readonly start: number;
}
