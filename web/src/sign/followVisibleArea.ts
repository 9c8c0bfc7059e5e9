/**
 * Safari lays its keyboard over the page instead of shrinking it. These
 * variables let the reader and the sheets keep to the part that stays visible.
 */
export function followVisibleArea(): void {
  const viewport = window.visualViewport;
  const { style } = document.documentElement;

  function follow(): void {
    // Zooming the whole page shrinks the viewport too, and is left alone.
    if (viewport && viewport.scale <= 1) {
      style.setProperty('--visible-top', `${viewport.offsetTop}px`);
      style.setProperty('--visible-height', `${viewport.height}px`);
    }
  }

  viewport?.addEventListener('resize', follow);
  viewport?.addEventListener('scroll', follow);
}
