/** A web page that buzzes would surprise people. */
export function haptic(): void {}
