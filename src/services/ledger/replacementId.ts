import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const UUID_GROUPS = /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/;

/**
 * The id under which Undo saves a deleted entry, as a version 8 UUID. Every phone derives the same
 * id, so two phones that each delete and undo one entry create one replacement.
 */
export function deriveReplacementId(deletedId: string): string {
  return bytesToHex(sha256(utf8ToBytes(deletedId))).replace(UUID_GROUPS, '$1-$2-8$3-8$4-$5');
}
