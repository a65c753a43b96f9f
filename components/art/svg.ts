/**
 * Builders for SVG markup. Throughout components/art, `trace*` returns path data and `draw*`
 * returns elements.
 *
 * expo-image decodes SVG with CoreSVG on iOS and AndroidSVG on Android. Markup shown through it
 * keeps to paths, groups, linear gradients, clip paths and #RRGGBB colors, with arc flags
 * separated by spaces.
 */

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function drawDocument(width: number, height: number, ...children: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${children.join('')}</svg>`;
}

/** Uses base64, the only data URI encoding that expo-image decodes on Android. */
export function encodeDataUri(markup: string): string {
  return `data:image/svg+xml;base64,${btoa(markup)}`;
}

function roundPathData(pathData: string): string {
  return pathData.replace(/\d+\.\d{3,}(e-\d+)?/g, (value) => `${roundCoordinate(Number(value))}`);
}

export function fillPath(color: string, pathData: string, opacity = 1): string {
  const opacityAttribute = opacity < 1 ? ` fill-opacity="${roundCoordinate(opacity)}"` : '';
  return `<path d="${roundPathData(pathData)}" fill="${color}"${opacityAttribute}/>`;
}

export function strokePath(color: string, width: number, pathData: string, opacity = 1): string {
  const opacityAttribute = opacity < 1 ? ` stroke-opacity="${roundCoordinate(opacity)}"` : '';
  return `<path d="${roundPathData(pathData)}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"${opacityAttribute}/>`;
}

type Transform = { x?: number; y?: number; scale?: number; angle?: number; mirrored?: boolean };

export function drawGroup(transform: Transform, ...children: string[]): string {
  const { x = 0, y = 0, scale = 1, angle = 0, mirrored = false } = transform;
  const operations = `translate(${x} ${y}) rotate(${angle}) scale(${mirrored ? -scale : scale} ${scale})`;
  return `<g transform="${roundPathData(operations)}">${children.join('')}</g>`;
}

/** Draws `children` and their reflection across x = 0. */
export function drawSymmetric(...children: string[]): string {
  return children.join('') + drawGroup({ mirrored: true }, ...children);
}

export function drawClipped(id: string, pathData: string, ...children: string[]): string {
  return `<defs><clipPath id="${id}"><path d="${roundPathData(pathData)}"/></clipPath></defs><g clip-path="url(#${id})">${children.join('')}</g>`;
}

type GradientStop = [offset: number, color: string, opacity?: number];
type VerticalGradient = { id: string; top: number; bottom: number; stops: GradientStop[] };

export function fillGradient(
  { id, top, bottom, stops }: VerticalGradient,
  pathData: string,
): string {
  const stopElements = stops.map(
    ([offset, color, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<defs><linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="${top}" x2="0" y2="${bottom}">${stopElements.join('')}</linearGradient></defs>${fillPath(`url(#${id})`, pathData)}`;
}

/** Concatenates `count` pieces of markup or path data. */
export function repeatShape(count: number, createShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createShape(index)).join('');
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  const roundedRadius = roundCoordinate(radius);
  return traceEllipse(x, y, roundedRadius, roundedRadius);
}

/** Repeats `relativePath` on a grid whose first cell starts at (`x`, `y`). */
export function traceGrid(
  relativePath: string,
  x: number,
  y: number,
  columnCount: number,
  columnStep: number,
  rowCount = 1,
  rowStep = 0,
): string {
  return repeatShape(rowCount, (row) =>
    repeatShape(
      columnCount,
      (column) => `M${x + column * columnStep} ${y + row * rowStep}${relativePath}`,
    ),
  );
}

/** Returns "x y" at `radius` from the origin, `angle` degrees clockwise from straight up. */
export function formatPolarPoint(radius: number, angle: number): string {
  const radians = (angle * Math.PI) / 180;
  return `${roundCoordinate(radius * Math.sin(radians))} ${roundCoordinate(-radius * Math.cos(radians))}`;
}

export function traceScallopedCircle(radius: number, depth: number, lobeCount: number): string {
  const step = 360 / lobeCount;
  const lobes = repeatShape(
    lobeCount,
    (index) =>
      `Q${formatPolarPoint(radius + 2 * depth, (index + 0.5) * step)} ${formatPolarPoint(radius, (index + 1) * step)}`,
  );
  return `M0 ${-radius}${lobes}Z`;
}

type Bounds = [x: number, y: number, width: number, height: number];

/**
 * Spreads shapes evenly and deterministically over `bounds` with the R2 low-discrepancy sequence.
 * `traceShape` also receives a size factor from 0.5 to 1.
 */
export function scatterShapes(
  count: number,
  [x, y, width, height]: Bounds,
  traceShape: (x: number, y: number, size: number) => string,
): string {
  return repeatShape(count, (index) => {
    const term = index + count;
    return traceShape(
      x + ((term * 0.7549) % 1) * width,
      y + ((term * 0.5698) % 1) * height,
      0.5 + ((term * term * 0.309) % 0.5),
    );
  });
}

export function traceSpeckles(count: number, bounds: Bounds, maxRadius: number): string {
  return scatterShapes(count, bounds, (x, y, size) => traceCircle(x, y, size * maxRadius));
}
