/** The subset of react-native-audio-api's Web Audio classes that the app uses. */

export interface AudioParameter {
  value: number;
}

export interface SampleBuffer {
  readonly duration: number;
  readonly sampleRate: number;
  getChannelData(channelIndex: number): Float32Array;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
}

export interface GainGraphNode extends GraphNode {
  readonly gain: AudioParameter;
}

export interface PannerGraphNode extends GraphNode {
  readonly pan: AudioParameter;
}

export interface WaveShaperGraphNode extends GraphNode {
  curve: Float32Array | null;
}

/** Takes one buffer and starts once. It ends only if it is connected through to the destination. */
export interface SourceGraphNode extends GraphNode {
  buffer: SampleBuffer | null;
  readonly playbackRate: AudioParameter;
  /** Garbage collection of the node cancels the handler; a handler left set leaks the node. */
  onEnded: ((event: object) => void) | null | undefined;
  start(whenSeconds?: number): void;
  stop(): void;
}

/**
 * Create nodes only while `state` is 'running'. On a phone, node creation fills a queue
 * that only the running audio thread drains, and a full queue blocks the JS thread.
 */
export interface AudioGraphContext {
  readonly state: 'running' | 'suspended' | 'closed';
  /** The audio clock, in seconds. It stands still unless `state` is 'running'. */
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: GraphNode;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  createBuffer(
    channelCount: number,
    frameCount: number,
    sampleRate: number,
  ): SampleBuffer;
  createBufferSource(): SourceGraphNode;
  createGain(): GainGraphNode;
  createStereoPanner(): PannerGraphNode;
  createWaveShaper(): WaveShaperGraphNode;
}
