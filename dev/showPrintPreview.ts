/** Opens the page that a phone would print in a new tab. */
export function showPrintPreview(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
