/** The status bar of the installed app, and a browser's own bars, take this colour. */
export function tintBrowserBars(color: string): void {
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', color);
}
