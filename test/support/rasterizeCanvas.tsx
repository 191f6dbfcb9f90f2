import { Fill, Group } from '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import { createElement } from 'react';

const PIXEL_RATIO = 3;

function convertToElement(node) {
  return createElement(node.type, node.props, ...node.children.map(convertToElement));
}

/** Skia's reconciler commits through React's scheduler, which needs timers and runs outside `act`. */
async function drawElement(surface, element) {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const imagePromise = drawOffscreen(surface, element);
  await jest.advanceTimersByTimeAsync(1);
  const image = await imagePromise;
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  return image;
}

/** Draws the nodes of a rendered Skia `canvas` with CanvasKit, as a phone would draw them. */
export async function rasterizeCanvas(canvas, backgroundColor: string) {
  const { width, height } = canvas.props.style;
  const image = await drawElement(
    makeOffscreenSurface(width * PIXEL_RATIO, height * PIXEL_RATIO),
    createElement(
      Group,
      { transform: [{ scale: PIXEL_RATIO }] },
      <Fill color={backgroundColor} />,
      ...canvas.children.map(convertToElement),
    ),
  );
  const pixels = image.readPixels();

  return {
    encodePng: () => image.encodeToBytes(),
    countColors: () => new Set(new Uint32Array(pixels.buffer)).size,
    /** The color at a position in points, as #RRGGBB. */
    getColor({ x, y }: { x: number; y: number }) {
      const offset =
        (Math.floor(y * PIXEL_RATIO) * image.width() + Math.floor(x * PIXEL_RATIO)) * 4;
      return `#${Buffer.from(pixels.slice(offset, offset + 3))
        .toString('hex')
        .toUpperCase()}`;
    },
  };
}
