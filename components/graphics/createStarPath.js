// The inner corners of two overlaid squares lie at this fraction of the outer radius.
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-pointed star. */
export function createStarPath(centerX, centerY, radius) {
  const points = Array.from({length: 16}, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (index * Math.PI) / 8;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}
