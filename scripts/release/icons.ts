// Draws every icon of the app and the website from the one cowbell path.
import { writeFileSync } from 'node:fs'
import { Resvg } from '@resvg/resvg-js'
import { MARK } from '@/constants/mark'
import { palettes } from '@/constants/theme'

interface Drawing {
  /** The bell's share of the icon's width. */
  scale: number
  ink: string
  ground?: string
  /** The ground's corner radius, as a share of the width. */
  corner?: number
}

const { light, dark } = palettes
const square: Drawing = { scale: 0.74, ink: light.onAccent, ground: light.accent }
const tile: Drawing = { ...square, corner: 0.24 }
// Android may crop an adaptive icon to a circle of 61% of its width, and a maskable one to 80%.
const adaptive: Drawing = { scale: 0.5, ink: light.onAccent }
const maskable: Drawing = { ...square, scale: 0.62 }

const ICONS: [file: string, pixels: number, drawing: Drawing][] = [
  ['assets/icon.png', 1024, square],
  ['assets/icon-dark.png', 1024, { scale: square.scale, ink: dark.accent }],
  ['assets/adaptive-icon.png', 1024, adaptive],
  ['assets/monochrome-icon.png', 1024, { ...adaptive, ink: 'white' }],
  ['assets/notification-icon.png', 96, { scale: 1, ink: 'white' }],
  ['assets/splash.png', 1024, tile],
  ['assets/splash-dark.png', 1024, { ...tile, ground: dark.accent }],
  ['assets/favicon.png', 96, { ...tile, scale: 0.86 }],
  ['public/icons/apple-touch-icon.png', 180, square],
  ['public/icons/icon-192.png', 192, tile],
  ['public/icons/icon-512.png', 512, tile],
  ['public/icons/maskable-512.png', 512, maskable],
]

function toSvg(pixels: number, { scale, ink, ground = 'none', corner = 0 }: Drawing): string {
  const size = pixels * scale
  const inset = (pixels - size) / 2
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <rect width="100%" height="100%" rx="${pixels * corner}" fill="${ground}"/>
    <svg x="${inset}" y="${inset}" width="${size}" height="${size}" viewBox="${MARK.viewBox}">
      <path d="${MARK.path}" fill="${ink}"/>
    </svg>
  </svg>`
}

for (const [file, pixels, drawing] of ICONS) {
  const image = new Resvg(toSvg(pixels, drawing), { font: { loadSystemFonts: false } })
  writeFileSync(file, image.render().asPng())
  console.log(`${file}: ${pixels} px`)
}
