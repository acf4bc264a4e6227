const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  ingestBodyBytes: 10 * MEGABYTE,
  ingestRows: 5000,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  photoLongEdge: 2048,
  meshBytes: 50 * MEGABYTE,
  meshTriangles: 3_000_000,
  importBytes: 200 * MEGABYTE,
  noteLength: 5000,
  titleLength: 200,
  passwordLength: 200,
  pageRows: 200,
  reportRows: 5000,
  exactTotal: 10_000,
  defectPhotos: 10,
  inspectionPhotos: 20,
  milestonePhotos: 10,
  ordersAtOnce: 100,
  jobOrders: 200,
} as const;

export const DEFAULT_PAGE_ROWS = 50;
