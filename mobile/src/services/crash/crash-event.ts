import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^[A-Za-z]{0,40}Error$/;
const BUNDLE_NAME = /[\w.-]+\.(?:js|jsbundle|bundle)$/;

/** A stack begins with the error's message, whose lines could pass for frames. */
const stackOf = (thrown: unknown) => (thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '');

/** Keeps the name of a file of the app's own code. Any other address, such as the page's, may hold an id. */
function bundleAt(address: string | undefined): string | undefined {
  const bundle = address?.match(BUNDLE_NAME)?.[0];
  return bundle && `app:///${bundle}`;
}

function placeInBundle({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const bundle = bundleAt(filename);
  // Hermes gives a place in bytecode as line 1 and a column counted from 0. Sentry counts columns from 1.
  const inBytecode = 'HermesInternal' in globalThis && lineno === 1 && colno !== undefined;
  return bundle ? [{ filename: bundle, function: name, lineno, colno: inBytecode ? colno + 1 : colno }] : [];
}

/** The id of each bundle's build, by which Sentry finds its source map. */
const sourceMapsOf = ({ debug_meta }: ErrorEvent) =>
  (debug_meta?.images ?? []).flatMap(({ type, code_file, debug_id }) => {
    const bundle = bundleAt(code_file);
    return type === 'sourcemap' && bundle ? [{ type, code_file: bundle, debug_id }] : [];
  });

/** Builds a report from the few fields that cannot hold ledger content or identify anyone. The message is not one. */
export function crashEvent(
  event: ErrorEvent,
  thrown: unknown,
  parseStack: (stack: string) => StackFrame[],
): ErrorEvent {
  const type = thrown instanceof Error && ERROR_CLASS.test(thrown.name) ? thrown.name : 'Error';
  const frames = parseStack(stackOf(thrown)).flatMap(placeInBundle);
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    dist: event.dist,
    debug_meta: { images: sourceMapsOf(event) },
    environment: event.environment,
    platform: 'javascript',
    exception: { values: [{ type, stacktrace: { frames } }] },
  };
}
