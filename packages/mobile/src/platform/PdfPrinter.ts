// Turns an HTML document into a PDF with the system's web engine.

/** A4 and its margins, in points. */
export const PAGE_LAYOUT = {
  widthPt: 595,
  heightPt: 842,
  marginPt: 45,
  bottomMarginPt: 54,
};

export interface PdfPrinter {
  /**
   * Replaces the temporary file at `outputPath` with the PDF. `html` must be
   * self-contained, with the margins of PAGE_LAYOUT in its `@page` rule.
   */
  printDocument(html: string, outputPath: string): Promise<void>;
}
