/** The HTML for expo-print. The student's text is only in the image, so none needs escaping. */
export function createReportHtml(pngBase64: string): string {
  // The image is slightly smaller than the page, because an exact fit can add a blank page.
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>GPA report</title>
    <style>
      @page { size: letter; margin: 0 }
      body { margin: 0 }
      img { display: block; width: 99%; margin: 0 auto }
    </style>
  </head>
  <body><img alt="GPA report" src="data:image/png;base64,${pngBase64}" /></body>
</html>`
}
