import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^[A-Za-z]{0,40}Error$/;
const BUNDLE_NAME = /[\w.-]+\.(?:js|jsbundle|bundle)$/;

/** A stack begins with the error's message, whose lines could pass for frames. */
const stackOf = (thrown: unknown) => (thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '');

/** Keeps a place in the app's own code. Any other address, such as the page's, may hold an id. */
function placeInBundle({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const bundle = filename?.match(BUNDLE_NAME)?.[0];
  return bundle ? [{ filename: `app:///${bundle}`, function: name, lineno, colno }] : [];
}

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
    environment: event.environment,
    platform: 'javascript',
    exception: { values: [{ type, stacktrace: { frames } }] },
  };
}
