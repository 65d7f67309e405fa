import { parseSync, traverse } from '@babel/core';
import globals from 'globals';

const words = (text: string) => text.trim().split(/\s+/);

const PROVIDED = new Set([
  ...Object.keys(globals.es2015),
  ...words(`arguments globalThis BigInt WeakRef atob btoa TextEncoder`),
  // By React Native, and by the polyfill in index.js.
  ...words(`
    global window self navigator console performance crypto queueMicrotask
    setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate
    requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback
    fetch Headers Request Response XMLHttpRequest AbortController AbortSignal
    Blob File FileReader FormData URL URLSearchParams HTMLElement`),
  // By Metro, React Native and React Navigation, for their own use.
  ...words(`
    __d __r regeneratorRuntime nativePerformanceNow nativeFabricUIManager RN$Bridgeless
    RN$enableMicrotasksInReact VirtualViewMode VirtualViewRenderState REACT_NAVIGATION_DEVTOOLS`),
]);

/** The globals that a bundle uses, that a phone lacks, and that it never tests for with `typeof`. */
export function missingGlobals(script: string): string[] {
  let used: string[] = [];
  traverse(parseSync(script, { configFile: false, sourceType: 'script' })!, {
    Program(program) {
      used = Object.keys(program.scope.globals);
      program.stop();
    },
  });
  const tested = new Set(Array.from(script.matchAll(/typeof ([\w$]+)/g), ([, name]) => name));
  return used.filter(name => !PROVIDED.has(name) && !tested.has(name)).sort();
}

/** Calls that Node and Chromium accept, and that can't be counted on in Hermes. */
export const NEWER_CALLS =
  /\.(toSorted|throwIfAborted)\(|\b((Object|Map)\.groupBy|Promise\.(withResolvers|try)|Array\.fromAsync|AbortSignal\.(timeout|any))\(/g;
