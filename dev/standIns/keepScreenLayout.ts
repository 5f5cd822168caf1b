/**
 * On a phone, a covered screen keeps its layout. The browser's navigator sets display: none instead,
 * where FlashList measures every row as 0 pixels, renders them all and loses its scroll position.
 */
export function keepScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
