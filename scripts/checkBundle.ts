import { MAX_BUNDLE_BYTES, measureAndroidBundle } from './androidBundle';

const { byteCount, developmentSources, evaluatesChartAtStartup } = measureAndroidBundle();

const errors = developmentSources.map((source) => `The bundle includes ${source}.`);
if (byteCount > MAX_BUNDLE_BYTES) errors.push(`The bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
if (evaluatesChartAtStartup) errors.push('A start-up module statically imports the chart library.');

console.log(`The Android bundle is ${byteCount} bytes.`);
for (const error of errors) console.error(error);
if (errors.length > 0) process.exitCode = 1;
