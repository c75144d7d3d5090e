import type { Svg } from 'react-native-svg';

import { asDataUrl } from '../asDataUrl';

const inlined = async (url: string) => asDataUrl(await (await fetch(url)).blob());

async function embeddedFonts() {
  const faces = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map(async ({ cssText }) => {
      const url = /url\("(.+?)"\)/.exec(cssText)?.[1];
      return url ? cssText.replace(url, await inlined(url)) : cssText;
    });
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  style.textContent = (await Promise.all(faces)).join('\n');
  return style;
}

/** An SVG shown as an image may load nothing, so its fonts and pictures have to be inside it. */
async function selfContained(element: SVGSVGElement) {
  const copy = element.cloneNode(true) as SVGSVGElement;
  copy.prepend(await embeddedFonts());
  for (const image of copy.querySelectorAll('image')) {
    image.setAttribute('href', await inlined(image.href.baseVal));
  }
  return copy;
}

/** react-native-svg's own `toDataURL` loses the fonts in a browser, though not on a phone. */
export async function drawingToPng(drawing: Svg, width: number, height: number) {
  const { elementRef } = drawing as unknown as { elementRef: { current: SVGSVGElement } };
  const svg = await selfContained(elementRef.current);
  svg.removeAttribute('style');
  svg.setAttribute('width', String(width));
  svg.setAttribute('height', String(height));

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob();
}
