import fc from 'fast-check';

// A fixed seed keeps runs reproducible. Set PROPERTY_SEED to generate other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1971) });
