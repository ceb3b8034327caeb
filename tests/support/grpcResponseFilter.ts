const HTTP2_HEADER_LENGTH = 9;
const HTTP2_DATA_FRAME_TYPE = 0;
const GRPC_PREFIX_LENGTH = 5;
const MAX_MESSAGE_LENGTH = 2 * 1024 * 1024;

/**
 * The Firestore emulator sometimes corrupts a gRPC Listen stream while documents change, and the SDK then backs
 * off for a minute. After a connection reset it resumes at once, so the proxy resets a corrupt connection.
 *
 * The returned function takes each chunk that the server sends on one connection. It returns the complete
 * HTTP/2 frames that can be forwarded, or null when a message has an invalid prefix.
 */
export function createGrpcResponseFilter(): (chunk: Buffer) => Buffer | null {
  let frameBytes: Buffer = Buffer.alloc(0);
  const messageBytesByStream = new Map<number, Buffer>();

  function hasValidMessages(streamId: number, payload: Buffer): boolean {
    let bytes = Buffer.concat([messageBytesByStream.get(streamId) ?? Buffer.alloc(0), payload]);
    while (bytes.length >= GRPC_PREFIX_LENGTH) {
      const compressionFlag = bytes.readUInt8(0);
      const messageLength = bytes.readUInt32BE(1);
      if (compressionFlag !== 0 || messageLength > MAX_MESSAGE_LENGTH) return false;
      if (bytes.length < GRPC_PREFIX_LENGTH + messageLength) break;
      bytes = bytes.subarray(GRPC_PREFIX_LENGTH + messageLength);
    }
    messageBytesByStream.set(streamId, bytes);
    return true;
  }

  return (chunk) => {
    const receivedBytes = Buffer.concat([frameBytes, chunk]);
    frameBytes = receivedBytes;
    while (frameBytes.length >= HTTP2_HEADER_LENGTH) {
      const frameLength = HTTP2_HEADER_LENGTH + frameBytes.readUIntBE(0, 3);
      if (frameBytes.length < frameLength) break;
      const isDataFrame = frameBytes.readUInt8(3) === HTTP2_DATA_FRAME_TYPE;
      const payload = frameBytes.subarray(HTTP2_HEADER_LENGTH, frameLength);
      if (isDataFrame && !hasValidMessages(frameBytes.readUInt32BE(5), payload)) return null;
      frameBytes = frameBytes.subarray(frameLength);
    }
    return receivedBytes.subarray(0, receivedBytes.length - frameBytes.length);
  };
}
