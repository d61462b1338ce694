/** A code that was not read for this long has left the camera's frame. */
const FRAME_GAP_MS = 1000;
const CHECK_IN_COOLDOWN_MS = 2000;

/**
 * Reduces the camera's stream of frames to one scan each time a code is shown.
 * All times are in milliseconds.
 */
export class ScanFilter {
  private readonly expiryByCode = new Map<string, number>();

  /** Calls `submitCode` for each frame until it returns true for `code`. */
  handleFrame(
    code: string,
    currentTime: number,
    submitCode: (code: string) => boolean,
  ) {
    this.removeExpiredCodes(currentTime);
    if (this.expiryByCode.has(code) || submitCode(code)) {
      this.suppressCode(code, currentTime + FRAME_GAP_MS);
    }
  }

  handleCheckIn(code: string, currentTime: number) {
    this.suppressCode(code, currentTime + CHECK_IN_COOLDOWN_MS);
  }

  private suppressCode(code: string, expiry: number) {
    const previousExpiry = this.expiryByCode.get(code) ?? 0;
    this.expiryByCode.set(code, Math.max(previousExpiry, expiry));
  }

  private removeExpiredCodes(currentTime: number) {
    this.expiryByCode.forEach((expiry, code) => {
      if (expiry <= currentTime) {
        this.expiryByCode.delete(code);
      }
    });
  }
}
