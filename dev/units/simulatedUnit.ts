/** A unit's end of one connection's bulk channel. */
export interface BulkPort {
  packetBytes: number;
  /** Sends one notification. */
  send(packet: Uint8Array): void;
  /** Ends the connection, as a reboot does. */
  drop(): void;
}

/** Called once for each connection. What it returns is called with each packet from the phone. */
export type BulkHandler = (port: BulkPort) => (packet: Uint8Array) => void;

/** A unit as its radio sees it: bytes in, bytes out. */
export interface SimulatedUnit {
  /** The reply to a request frame, or undefined for silence. */
  answer(frame: Uint8Array): Uint8Array | undefined;
  /** Only on units that speak our protocol. */
  bulk?: BulkHandler;
  /** Its radio is off meanwhile. */
  isRestarting?(): boolean;
}
