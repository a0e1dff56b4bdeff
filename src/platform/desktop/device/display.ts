/** Whether a window or a dialog would appear in front of the user. */
export function hasDisplay(): boolean {
  if (process.env.MSC_HEADLESS) return false;
  if (process.platform === 'darwin') return !process.env.SSH_CONNECTION;
  return Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
}
