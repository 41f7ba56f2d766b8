interface Edit {
  /** By the server's clock. */
  madeAt: number;
  deviceId?: string | null;
}

/** Of two devices' edits, the one made last wins. One device's edits arrive in their order, whatever its clock did. */
export function supersedes(edit: Edit, standing: Edit): boolean {
  return edit.madeAt >= standing.madeAt || (Boolean(edit.deviceId) && edit.deviceId === standing.deviceId);
}
