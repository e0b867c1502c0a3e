export type DeviceOutput =
  | { kind: 'text'; text: string }
  | { kind: 'pdf'; fileName: string; html: string }
  | { kind: 'file'; fileName: string; mimeType: string; text: string }
  | { kind: 'call'; phone: string }
  | { kind: 'sms'; phone: string; text: string };

/** Everything the app has handed to another app since the page loaded, oldest first. */
export const deviceOutputs: DeviceOutput[] = [];
