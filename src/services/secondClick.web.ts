import type { IgnoreSecondClick } from './secondClick'

function stopRepeat(click: MouseEvent): void {
  if (click.detail > 1) click.stopPropagation()
}

export const ignoreSecondClick: IgnoreSecondClick = () =>
  window.addEventListener('click', stopRepeat, { capture: true, once: true })
