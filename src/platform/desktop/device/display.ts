/** Whether a window or a dialog would appear in front of the user. */
export function hasDisplay(): boolean {
  const { DISPLAY, WAYLAND_DISPLAY, SSH_CONNECTION, MSC_HEADLESS } = process.env;
  if (MSC_HEADLESS) return false;
  return process.platform === 'darwin' ? !SSH_CONNECTION : Boolean(DISPLAY || WAYLAND_DISPLAY);
}
