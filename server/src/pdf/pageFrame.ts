import type { PDF, PDFPage } from '@libpdf/core';
import type { Bounds } from '@paraph/domain/rules/ink';
import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';

/** In a PDF's own coordinates, where y grows upwards. */
export interface Rect {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** What a viewer shows of a page, and how. */
export interface PageFrame {
  crop: Rect;
  /** Clockwise: 0, 90, 180 or 270. */
  rotation: number;
  /** Points in one unit of the page's coordinates. */
  userUnit: number;
}

export function frameOf(pdf: PDF, page: PDFPage): PageFrame {
  const { x, y, width, height } = page.getCropBox();
  const unit = page.dict.getNumber('UserUnit', ref => pdf.getObject(ref));
  return {
    crop: { left: x, bottom: y, right: x + width, top: y + height },
    rotation: page.rotation,
    userUnit: unit && unit.value > 0 ? unit.value : 1,
  };
}

export function displayedSize(frame: PageFrame): PageSize {
  const { width, height } = displayedBounds(frame, frame.crop);
  const round = (points: number): number => Math.round(points * 1000) / 1000;
  return { width: round(width), height: round(height) };
}

/** In points from the top left of the displayed page. */
export function displayedBounds(
  { crop, rotation, userUnit }: PageFrame,
  rect: Rect,
): Bounds {
  // Each quarter turn brings the next of these edges to the top.
  const margins = [
    crop.top - rect.top,
    rect.left - crop.left,
    rect.bottom - crop.bottom,
    crop.right - rect.right,
  ];
  const turns = rotation / 90;
  const across = (rect.right - rect.left) * userUnit;
  const upward = (rect.top - rect.bottom) * userUnit;
  return {
    top: (margins[turns] ?? 0) * userUnit,
    left: (margins[(turns + 1) % 4] ?? 0) * userUnit,
    width: turns % 2 ? upward : across,
    height: turns % 2 ? across : upward,
  };
}

export function toBox(bounds: Bounds, page: PageSize): Box {
  return {
    x: bounds.left / page.width,
    y: bounds.top / page.height,
    w: bounds.width / page.width,
    h: bounds.height / page.height,
  };
}

/** Turns anticlockwise about the origin, by a multiple of 90 degrees. */
export function rotationMatrix(degrees: number): number[] {
  const cos = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.round(Math.sin((degrees * Math.PI) / 180));
  return [cos, sin, -sin, cos, 0, 0];
}

/** The upright rectangle around one that a matrix has moved. */
export function transformRect(
  { left, bottom, right, top }: Rect,
  [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[],
): Rect {
  return {
    left: Math.min(a * left, a * right) + Math.min(c * bottom, c * top) + e,
    bottom: Math.min(b * left, b * right) + Math.min(d * bottom, d * top) + f,
    right: Math.max(a * left, a * right) + Math.max(c * bottom, c * top) + e,
    top: Math.max(b * left, b * right) + Math.max(d * bottom, d * top) + f,
  };
}
