import type { Page } from '@playwright/test';
import type { BankId, KeyDirection } from '../../src/domain/soundBank';

export interface StartedSample {
  bankId: BankId;
  direction: KeyDirection;
  sampleNumber: number;
  playbackRate: number;
  /** The argument of `start`; 0 means at once. */
  whenSeconds: number;
  /** The audio clock at the `start` call. */
  calledAtSeconds: number;
  /** `performance.now()` at the `start` call. */
  calledAtMs: number;
}

declare global {
  interface Window {
    thocketStartedSamples: StartedSample[];
  }
}

/** Runs in the page. It follows each WAV file from its response to the sources that play it. */
function instrumentWebAudio() {
  const urls = new WeakMap<object, string>();
  window.thocketStartedSamples = [];

  const { arrayBuffer } = Response.prototype;
  Response.prototype.arrayBuffer = async function () {
    const bytes = await arrayBuffer.call(this);
    urls.set(bytes, decodeURIComponent(this.url));
    return bytes;
  };

  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    const buffer = await decodeAudioData.call(this, bytes);
    urls.set(buffer, urls.get(bytes) ?? '');
    return buffer;
  };

  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (whenSeconds = 0, ...rest) {
    const calledAtMs = performance.now();
    start.call(this, whenSeconds, ...rest);
    const url = this.buffer && urls.get(this.buffer);
    const match = url?.match(/(\w+)_(press|release)_(\d+)/);
    if (match) {
      window.thocketStartedSamples.push({
        bankId: match[1] as BankId,
        direction: match[2] as KeyDirection,
        sampleNumber: Number(match[3]),
        playbackRate: this.playbackRate.value,
        whenSeconds,
        calledAtSeconds: this.context.currentTime,
        calledAtMs,
      });
    }
  };
}

/** Call before `app.launch`. */
export async function installAudioProbe(page: Page): Promise<void> {
  await page.addInitScript(instrumentWebAudio);
}

/** Lists the samples that the browser has started since the page loaded. */
export function listStartedSamples(page: Page): Promise<StartedSample[]> {
  return page.evaluate(() => window.thocketStartedSamples);
}
