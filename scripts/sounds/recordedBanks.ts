import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import type { BankAudio } from './bankClips';
import type { ClipRange, Manifest } from './manifest';
import { listRecordingFiles, readVerifiedRecording } from './recordingFiles';
import { type Clip, sliceClip } from './signal/clip';
import { applyHighPass } from './signal/filters';
import { decodeWav } from './wav';

/** Audio before a clip that is filtered with it, so that the filter has settled at the clip's start. */
const FILTER_PRE_ROLL_MS = 30;

async function decodeOggToMono(bytes: Uint8Array): Promise<Clip> {
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  const { channelData, samplesDecoded, sampleRate } =
    await decoder.decodeFile(bytes);
  decoder.free();
  const frames = new Float32Array(samplesDecoded);
  for (const channel of channelData) {
    for (let index = 0; index < samplesDecoded; index++) {
      frames[index] =
        (frames[index] ?? 0) + (channel[index] ?? 0) / channelData.length;
    }
  }
  return { frames, sampleRate };
}

function cutClip(
  recording: Clip,
  { startMs, durationMs }: ClipRange,
  highPassHz: number,
): Clip {
  const preRollMs = Math.min(startMs, FILTER_PRE_ROLL_MS);
  const excerpt = sliceClip(
    recording,
    startMs - preRollMs,
    startMs + durationMs,
  );
  return sliceClip(applyHighPass(excerpt, highPassHz), preRollMs);
}

/** Verifies and decodes the recordings, and returns each bank's high-passed clips. */
export async function readRecordedBanks(
  manifest: Manifest,
  recordingsDirectory: string,
): Promise<BankAudio[]> {
  const recordingsByPath = new Map<string, Clip>();
  for (const file of listRecordingFiles(manifest.sources)) {
    const bytes = readVerifiedRecording(recordingsDirectory, file);
    recordingsByPath.set(
      file.localPath,
      file.localPath.endsWith('.ogg')
        ? await decodeOggToMono(bytes)
        : decodeWav(bytes),
    );
  }

  return manifest.banks.map(bank => {
    const cutRange = (range: ClipRange): Clip => {
      const localPath = `${bank.sourceId}/${range.path}`;
      const recording = recordingsByPath.get(localPath);
      if (!recording) {
        throw new Error(
          `Bank ${bank.id} uses ${localPath}, which has no checksum in the manifest.`,
        );
      }
      return cutClip(recording, range, bank.highPassHz);
    };
    return {
      bank,
      clips: {
        press: bank.pressClips.map(cutRange),
        release: bank.releaseClips.map(cutRange),
      },
    };
  });
}
