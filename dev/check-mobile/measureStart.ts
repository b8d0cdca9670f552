// Runs a release bundle in Node until it draws Sign-in, and prints how much of it ran. It has a process of its own,
// because V8 counts calls for a whole process.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { Session } from 'node:inspector/promises';
import { createContext, runInContext } from 'node:vm';
import { name as appName } from '../../mobile/app.json';
import { hollowPhone } from './hollowPhone';

const SIGN_IN_BUTTON = /^(Send code|Kirim kode)$/;
const SCRIPT_NAME = 'release bundle';
/** Metro wraps each module in a function, and hands it to this. */
const MODULE_START = '__d(';

const [bundle] = process.argv.slice(2);
assert(bundle !== undefined, 'Name a bundle');
const code = await readFile(bundle, 'utf8');

const inspector = new Session();
inspector.connect();
await inspector.post('Profiler.enable');
await inspector.post('Profiler.startPreciseCoverage', { callCount: true });
await drawSignIn();
const { result: scripts } = await inspector.post('Profiler.takePreciseCoverage');

// V8 lists no function that lies within an uncalled one, so these never overlap.
const uncalledFunctions = scripts
  .filter(({ url }) => url === SCRIPT_NAME)
  .flatMap(({ functions }) => functions.flatMap(({ ranges }) => ranges))
  .filter(({ count }) => count === 0);
const unloadedModules = uncalledFunctions.filter(({ startOffset }) => code.endsWith(MODULE_START, startOffset));
console.log(
  `drawing Sign-in loads ${shareOutside(unloadedModules)} of its JavaScript, and calls ${shareOutside(uncalledFunctions)}`,
);
process.exit();

function drawSignIn(): Promise<void> {
  return new Promise((resolve, reject) => {
    const onText = (text: string): void => void (SIGN_IN_BUTTON.test(text) && resolve());
    const phone = createContext(hollowPhone({ onText, onError: reject }));
    runInContext(code, phone, { filename: SCRIPT_NAME });
    phone.RN$AppRegistry.runApplication(appName, { rootTag: 1, fabric: true, initialProps: {} });
    setTimeout(() => reject(new Error("The bundle didn't draw Sign-in")), 30_000);
  });
}

function shareOutside(ranges: { startOffset: number; endOffset: number }[]): string {
  const inside = ranges.reduce((sum, { startOffset, endOffset }) => sum + endOffset - startOffset, 0);
  return `${Math.round(100 * (1 - inside / code.length))}%`;
}
