/**
 * Runs in the page, and names each word of the top layer that spills out of its box, is cut off or
 * broken in two, lies on another word, or cannot be scrolled clear of the tab bar. Only a name may
 * end in "…", and only a name or a web address may break.
 */
export function textFaults(names: readonly string[]): string[] {
  const SLACK = 2
  const faults = new Set<string>()
  const placed: { word: string; box: DOMRect; layer: Element | null }[] = []
  const top = [...document.querySelectorAll('[role=main], [role=dialog]')].at(-1) ?? document.body
  const tabBar = [...top.querySelectorAll('[role=tablist]')]
    .find((tabs) => tabs.checkVisibility() && tabs.textContent?.includes('Settings'))
    ?.getBoundingClientRect()
  const across = (a: DOMRect, b: DOMRect): number =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left)
  const down = (a: DOMRect, b: DOMRect): number =>
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)

  /** Holds a word against each box around it, up to the one that scrolls or floats. */
  function layerOf(element: Element | null, box: DOMRect, word: string): Element | null {
    if (!element) return null
    const { overflowX, overflowY, display, position } = getComputedStyle(element)
    const frame = element.getBoundingClientRect()
    if (overflowX === 'auto') return element
    if (display !== 'contents' && across(box, frame) < box.width - SLACK)
      faults.add(`Spills out: ${word}`)
    if (overflowY === 'auto' || element.role === 'status') return element
    if (overflowY !== 'visible' && down(box, frame) < box.height / 2) faults.add(`Cut off: ${word}`)
    // A chart's label is placed by hand, and may hang over the edge of its plot.
    const parent = element.parentElement
    return layerOf(position === 'absolute' ? (parent?.parentElement ?? null) : parent, box, word)
  }

  function check(word: string, box: DOMRect, element: Element): void {
    const layer = layerOf(element, box, word)
    const under = placed.find(
      (other) =>
        other.layer === layer &&
        across(box, other.box) > SLACK &&
        down(box, other.box) > Math.min(box.height, other.box.height) / 2,
    )
    if (under) faults.add(`Overlaps ${under.word}: ${word}`)
    placed.push({ word, box, layer })

    if (!tabBar || !layer || across(box, tabBar) <= 0) return
    const leftToScroll = layer.scrollHeight - layer.clientHeight - layer.scrollTop
    if (getComputedStyle(layer).overflowY === 'auto' && box.bottom - leftToScroll > tabBar.top)
      faults.add(`Under the tab bar: ${word}`)
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: element, textContent: text } = node
    if (!text || !element?.checkVisibility({ opacityProperty: true })) continue
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none'
    if (element.closest('svg') || (isClamped && names.includes(text))) continue
    for (const { 0: word, index } of text.matchAll(/\w+(:\d+)*/g)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0)
      const mayBreak = names.some((name) => name.includes(word)) || text.includes('.org')
      if (pieces.length > 1 && !mayBreak) faults.add(`Broken in two: ${word}`)
      for (const box of pieces) check(word, box, element)
    }
  }

  const pen = document.createElement('canvas').getContext('2d')
  for (const input of top.querySelectorAll('input')) {
    if (input.value || !input.checkVisibility()) continue
    const { fontSize, fontFamily, letterSpacing, paddingLeft } = getComputedStyle(input)
    Object.assign(pen, {
      font: `${fontSize} ${fontFamily}`,
      letterSpacing: `${parseFloat(letterSpacing) || 0}px`,
    })
    const room = input.clientWidth - 2 * parseFloat(paddingLeft)
    if (pen.measureText(input.placeholder).width > room) faults.add(`Cut off: ${input.placeholder}`)
  }
  return placed.length > 0 ? [...faults] : ['No text was found']
}
