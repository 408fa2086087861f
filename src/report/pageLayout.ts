// All lengths are PDF points on a US Letter page.
export const PAGE_WIDTH = 612
export const PAGE_HEIGHT = 792
export const PAGE_MARGIN = 36
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN

const POINTS_PER_INCH = 72
const EXPORT_DPI = 240
export const EXPORT_PIXEL_WIDTH = (PAGE_WIDTH / POINTS_PER_INCH) * EXPORT_DPI

/** The rows of one year, the "and N more" row included. */
export const MAX_ROWS_PER_YEAR = 14
