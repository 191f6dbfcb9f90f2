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
const initialTimeZone = process.env.TZ;

/** jest-expo's native environment, with CanvasKit so that charts are drawn by real Skia. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.Float32Array = Float32Array;
    // React Native defines `self`. Without it, zrender assumes that it runs on a server.
    this.global.self = this.global;
    // A test cannot set TZ itself, because Jest gives it a copy of `process.env`.
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = initialTimeZone;
    await super.teardown();
  }
};
