const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

async function loadCanvasKit() {
  const canvasKit = await initializeCanvasKit();
  // CanvasKit tests `instanceof Array` against this realm's constructor, not the test's.
  const { MakeLinearGradient } = canvasKit.Shader;
  canvasKit.Shader.MakeLinearGradient = (start, end, colors, ...rest) =>
    MakeLinearGradient(start, end, [...colors], ...rest);
  return canvasKit;
}

const canvasKitPromise = loadCanvasKit();

/** jest-expo's native environment, with CanvasKit so that charts are drawn by real Skia. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.Float32Array = Float32Array;
    // React Native defines `self`. Without it, zrender assumes that it runs on a server.
    this.global.self = this.global;
  }
};
