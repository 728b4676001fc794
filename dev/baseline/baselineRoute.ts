/** The preview path of the press benchmark's baseline. */
export const BASELINE_PATH = '/dev/baseline';

/** The seeded user design that the baseline shows. */
export const BENCHMARK_DESIGN_ID = 'benchmark';
