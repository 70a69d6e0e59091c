const MAX_SEND_BUFFER_BYTES = 1024 * 1024;
const MIN_UPLOAD_BYTES_PER_MS = 8;
// A full buffer takes more bytes once about a third of it is free.
const STEPS_PER_BUFFER = 3;

/**
 * A phone reports bytes as uploaded once they are in its send buffer, which can hold a whole photo.
 * The returned function takes each progress report and estimates how long the buffer may take to
 * empty. It judges the buffer's size by the largest step, so a steady upload that stalls is noticed.
 */
export function createSendBufferEstimator(): (uploadedBytes: number) => number {
  let previousUploadedBytes = 0;
  let largestStepBytes = 0;

  return (uploadedBytes) => {
    largestStepBytes = Math.max(largestStepBytes, uploadedBytes - previousUploadedBytes);
    previousUploadedBytes = uploadedBytes;
    const bufferedBytes = Math.min(
      STEPS_PER_BUFFER * largestStepBytes,
      uploadedBytes,
      MAX_SEND_BUFFER_BYTES,
    );
    return bufferedBytes / MIN_UPLOAD_BYTES_PER_MS;
  };
}
