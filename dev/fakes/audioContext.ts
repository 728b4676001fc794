import type {
  AudioGraphContext,
  GainGraphNode,
  GraphNode,
  PannerGraphNode,
  SampleBuffer,
  SourceGraphNode,
  WaveShaperGraphNode,
} from '../../src/services/audioContext';

/** react-native-audio-api silently drops the commands that overflow its queue. */
const MAX_SOURCES_PER_TURN = 100;

class FakeNode implements GraphNode {
  output: GraphNode | null = null;

  connect(destination: GraphNode): void {
    this.output = destination;
  }

  /** Returns this node and every node downstream of it. */
  listSignalPath(): FakeNode[] {
    return this.output instanceof FakeNode
      ? [this, ...this.output.listSignalPath()]
      : [this];
  }
}

class FakeGain extends FakeNode implements GainGraphNode {
  readonly gain = { value: 1 };
}

class FakePanner extends FakeNode implements PannerGraphNode {
  readonly pan = { value: 0 };
}

class FakeWaveShaper extends FakeNode implements WaveShaperGraphNode {
  curve: Float32Array | null = null;
}

export class FakeSource extends FakeNode implements SourceGraphNode {
  buffer: SampleBuffer | null = null;
  readonly playbackRate = { value: 1 };
  onEnded: SourceGraphNode['onEnded'] = null;
  /** The argument of `start`, or null before the call. */
  whenSeconds: number | null = null;
  /** The audio clock time of the `start` call. */
  calledAtSeconds = 0;
  startSeconds = Infinity;
  stoppedAtSeconds = Infinity;
  /** As in the library, a source stopped early lives until its start time, and an unconnected one forever. */
  endSeconds = Infinity;

  constructor(private readonly context: FakeAudioContext) {
    super();
  }

  get pan(): number {
    const path = this.listSignalPath();
    return path.find(node => node instanceof FakePanner)?.pan.value ?? 0;
  }

  /** The gain of this voice alone, without the master volume. */
  get gain(): number {
    return this.output instanceof FakeGain ? this.output.gain.value : 1;
  }

  start(whenSeconds = 0): void {
    if (this.whenSeconds !== null || whenSeconds < 0) {
      throw new Error(`start(${whenSeconds}): negative time or second call`);
    }
    this.whenSeconds = whenSeconds;
    this.calledAtSeconds = this.context.currentTime;
    this.startSeconds = Math.max(whenSeconds, this.calledAtSeconds);
    if (
      this.buffer &&
      this.listSignalPath().includes(this.context.destination)
    ) {
      this.endSeconds =
        this.startSeconds + this.buffer.duration / this.playbackRate.value;
    }
    this.context.registerSource(this);
  }

  stop(): void {
    if (this.whenSeconds === null) {
      throw new Error('stop: the source was not started');
    }
    this.stoppedAtSeconds = Math.min(
      this.stoppedAtSeconds,
      this.context.currentTime,
    );
    this.endSeconds = Math.min(
      this.endSeconds,
      Math.max(this.startSeconds, this.stoppedAtSeconds),
    );
  }
}

export function createFakeBuffer(
  pcm: Float32Array,
  sampleRate: number,
): SampleBuffer {
  return {
    duration: pcm.length / sampleRate,
    sampleRate,
    getChannelData: () => pcm,
  };
}

/** A context with a manual clock. It throws where the library would hang or drop commands. */
export class FakeAudioContext implements AudioGraphContext {
  state: AudioGraphContext['state'] = 'suspended';
  currentTime = 0;
  readonly sampleRate = 48_000;
  readonly destination = new FakeNode();

  /** Makes `resume` reject, as iOS does during a call. */
  isResumeRefused = false;
  /** Delays every `onEnded` event, as a stalled JS thread does. */
  stallSeconds = 0;
  createdNodeCount = 0;
  readonly startedSources: FakeSource[] = [];
  /** The started sources that have not ended. */
  readonly liveSources = new Set<FakeSource>();

  async resume(): Promise<void> {
    await Promise.resolve();
    if (this.isResumeRefused) {
      throw new Error('resume: the audio session could not be activated');
    }
    this.state = 'running';
  }

  async suspend(): Promise<void> {
    await Promise.resolve();
    this.state = 'suspended';
  }

  createBuffer(_: number, frameCount: number, rate: number): SampleBuffer {
    return createFakeBuffer(new Float32Array(frameCount), rate);
  }

  createBufferSource(): FakeSource {
    return this.registerNode(new FakeSource(this));
  }

  createGain(): GainGraphNode {
    return this.registerNode(new FakeGain());
  }

  createStereoPanner(): PannerGraphNode {
    return this.registerNode(new FakePanner());
  }

  createWaveShaper(): WaveShaperGraphNode {
    return this.registerNode(new FakeWaveShaper());
  }

  registerSource(source: FakeSource): void {
    const turnStart = this.startedSources.at(-MAX_SOURCES_PER_TURN);
    if (source.whenSeconds && turnStart?.calledAtSeconds === this.currentTime) {
      throw new Error(`start: over ${MAX_SOURCES_PER_TURN} sources in a turn`);
    }
    this.startedSources.push(source);
    this.liveSources.add(source);
  }

  /** Runs the clock and delivers `onEnded` events. The clock stands still unless the context runs. */
  advanceSeconds(seconds: number): void {
    const targetSeconds = this.currentTime + seconds;
    while (this.state === 'running' && this.currentTime < targetSeconds) {
      const eventTimes = [...this.liveSources]
        .filter(source => source.onEnded)
        .map(source => this.getDeliverySeconds(source));
      this.currentTime = Math.max(
        this.currentTime,
        Math.min(targetSeconds, ...eventTimes),
      );
      this.endDueSources();
    }
  }

  private getDeliverySeconds(source: FakeSource): number {
    return source.endSeconds + (source.onEnded ? this.stallSeconds : 0);
  }

  private endDueSources(): void {
    for (const source of [...this.liveSources]) {
      if (this.getDeliverySeconds(source) <= this.currentTime) {
        this.liveSources.delete(source);
        source.onEnded?.({});
      }
    }
  }

  private registerNode<Node extends FakeNode>(node: Node): Node {
    if (this.state !== 'running') {
      throw new Error(`Created a node while context.state is '${this.state}'`);
    }
    this.createdNodeCount += 1;
    return node;
  }
}
