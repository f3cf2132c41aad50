import { expect, type Page } from '@playwright/test'

const SCALE = 2
const APP_BUNDLE = /\/index[-.]/

/**
 * Call it before the page loads. It gives a switch that sets text at 200%, as a phone would, from
 * the next resize on. The web build has no such setting: it reports a font scale of 1 and drops the
 * props that limit scaling, so those are read from React's own tree.
 */
export async function largeTextSwitch(page: Page): Promise<() => Promise<void>> {
  await page.route(APP_BUNDLE, async (route) => {
    const script = await (await route.fetch()).text()
    const body = script.replaceAll(/fontScale: ?1\b/g, 'fontScale:window.fontScale??1')
    expect(body !== script, 'The bundle states a font scale').toBe(true)
    await route.fulfill({ body, contentType: 'text/javascript' })
  })
  return () => page.evaluate(scaleText, SCALE)
}

/** Runs in the page. */
function scaleText(scale: number): void {
  const scaled = new WeakSet<Element>()

  function limitOf(element: HTMLElement): number {
    const [, host] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? []
    for (let owner = host?.return; owner && !owner.stateNode; owner = owner.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier)
    }
    const outerText = element.parentElement?.closest<HTMLElement>('[dir=auto]')
    return outerText ? limitOf(outerText) : scale
  }

  function scaleNewText(): void {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input')
    const sizes = [...texts]
      .filter((text) => !scaled.has(text))
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text)
        const times = (length: string): string => `calc(${length} * ${limitOf(text)})`
        return { text, fontSize: times(fontSize), lineHeight: times(lineHeight) }
      })
    for (const { text, ...size } of sizes) {
      Object.assign(text.style, size)
      scaled.add(text)
    }
  }

  Object.assign(window, { fontScale: scale })
  scaleNewText()
  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true })
}
