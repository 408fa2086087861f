import { Asset } from 'expo-asset'
import { Base64 } from 'js-base64'
import { TEXT_FONTS } from '../../src/theme/useAppFonts'

async function createFontFaceCss([family, assetId]: [string, number]): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri)
  const base64 = Base64.fromUint8Array(new Uint8Array(await response.arrayBuffer()))
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}) }`
}

/** Renders the SVG in `container` to a PNG. view-shot's web version would lose its fonts. */
export async function captureSvg(container: HTMLElement): Promise<string> {
  const svg = container.querySelector('svg')?.cloneNode(true)
  if (!(svg instanceof SVGSVGElement)) throw new Error('The captured view has no svg element')
  const fontFaces = await Promise.all(Object.entries(TEXT_FONTS).map(createFontFaceCss))
  svg.insertAdjacentHTML('afterbegin', `<style>${fontFaces.join('')}</style>`)

  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
  await image.decode()
  const canvas = document.createElement('canvas')
  canvas.width = image.width * devicePixelRatio
  canvas.height = image.height * devicePixelRatio
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL().replace('data:image/png;base64,', '')
}
