import { decoder as createWavDecoder } from '@audio/decode-wav';
import { createMp3Encoder } from 'wasm-media-encoders';

export type Mp3BitrateKbps = 8 | 16 | 24 | 32 | 48 | 64 | 96 | 128;

/** Mono samples from -1 to 1. */
interface PcmChunk {
  samples: Float32Array;
  sampleRate: number;
}

async function encodePcmChunks(
  chunks: AsyncIterable<PcmChunk> | Iterable<PcmChunk>,
  bitrateKbps: Mp3BitrateKbps,
): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  const outputChunks: Buffer[] = [];
  for await (const { samples, sampleRate } of chunks) {
    if (outputChunks.length === 0) encoder.configure({ channels: 1, sampleRate, bitrate: bitrateKbps });
    // The encoder reuses its output array, so each result is copied.
    outputChunks.push(Buffer.from(encoder.encode([samples])));
  }
  if (outputChunks.length === 0) throw new Error('The audio stream has no samples');
  return Buffer.concat([...outputChunks, encoder.finalize()]);
}

function mixToMono(channels: Float32Array[]): Float32Array {
  const [firstChannel = new Float32Array()] = channels;
  if (channels.length === 1) return firstChannel;
  return firstChannel.map((_sample, index) => {
    let sum = 0;
    for (const channel of channels) sum += channel[index] ?? 0;
    return sum / channels.length;
  });
}

/** Decodes a WAV stream chunk by chunk, so that memory does not grow with its duration. */
export async function* decodeWav(
  wavStream: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<PcmChunk> {
  const decoder = createWavDecoder();
  for await (const bytes of wavStream) {
    const { channelData, sampleRate } = decoder.decode(bytes);
    if (channelData.length > 0) yield { samples: mixToMono(channelData), sampleRate };
  }
}

/** Encodes mono PCM `samples`, from -1 to 1, as a constant-bitrate MP3. The output is deterministic. */
export function encodeMp3(
  samples: Float32Array,
  sampleRate: number,
  bitrateKbps: Mp3BitrateKbps = 32,
): Promise<Buffer> {
  return encodePcmChunks([{ samples, sampleRate }], bitrateKbps);
}

/** Converts a WAV stream to a mono constant-bitrate MP3. */
export function convertWavToMp3(
  wavStream: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  bitrateKbps: Mp3BitrateKbps,
): Promise<Buffer> {
  return encodePcmChunks(decodeWav(wavStream), bitrateKbps);
}
