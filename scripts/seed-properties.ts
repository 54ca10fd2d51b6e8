import fc from 'fast-check';

// A fixed seed keeps CI repeatable; set SEED to explore further.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20250310) });
