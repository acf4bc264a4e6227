/** From the road's surface to the deepest point, growing lighter so that the order reads without hue. */
export const DEPTH_COLOURS = ['#4A5568', '#3F74C4', '#39B5A8', '#A8D85A', '#FFE45C'] as const;
