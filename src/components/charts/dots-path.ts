export interface Point {
    x: number;
    y: number;
}

/** One path for all dots: 200 separate circles would be 200 native views. */
export function createDotsPath(points: Point[], radius: number): string {
    const arc = `a${radius},${radius} 0 1,0`;
    const outline = `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
    return points.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}${outline}`).join('');
}
