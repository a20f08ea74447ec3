/** A phone has no way out of a screen that goes around the navigator. */
export function holdBrowserExit(_onBack: () => void): (() => void) | undefined {
  return undefined;
}
