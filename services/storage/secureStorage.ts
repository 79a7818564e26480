import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { splitIntoBatches } from '@/domain/common/arrays';
import { createSerialRunner } from '@/domain/common/createSerialRunner';
import type { KeyValueStorage } from './KeyValueStorage';

export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

// SecureStore can refuse a value over 2,048 bytes, and a character takes up to 4.
const CHARACTERS_PER_CHUNK = 500;

/** Names a value's chunks. It is written last, so an interrupted write leaves the old value whole. */
interface Manifest {
  generation: number;
  chunkCount: number;
}

/** SecureStore refuses the colons and brackets in Firebase's keys. */
function getManifestKey(key: string): string {
  return bytesToHex(utf8ToBytes(key));
}

function getChunkKey(key: string, generation: number, chunkIndex: number): string {
  return `${getManifestKey(key)}.${generation}.${chunkIndex}`;
}

function listChunkKeys(key: string, { generation, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    getChunkKey(key, generation, chunkIndex),
  );
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await getItemAsync(getManifestKey(key));
  return json === null ? null : JSON.parse(json);
}

/** Android throws for a value that it can no longer decrypt, which must not block a new sign-in. */
function readReplacedManifest(key: string): Promise<Manifest | null> {
  return readManifest(key).catch(() => null);
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  const chunkKeys = manifest ? listChunkKeys(key, manifest) : [];
  await Promise.all(chunkKeys.map((chunkKey) => deleteItemAsync(chunkKey)));
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) {
    return null;
  }
  const chunks = await Promise.all(
    listChunkKeys(key, manifest).map((chunkKey) => getItemAsync(chunkKey)),
  );
  return chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const oldManifest = await readReplacedManifest(key);
  const generation = (oldManifest?.generation ?? 0) + 1;
  const chunks = splitIntoBatches([...value], CHARACTERS_PER_CHUNK);
  await Promise.all(
    chunks.map((chunk, chunkIndex) =>
      setItemAsync(getChunkKey(key, generation, chunkIndex), chunk.join('')),
    ),
  );
  const manifest: Manifest = { generation, chunkCount: chunks.length };
  await setItemAsync(getManifestKey(key), JSON.stringify(manifest));
  await deleteChunks(key, oldManifest);
}

async function removeValue(key: string): Promise<void> {
  const manifest = await readReplacedManifest(key);
  await deleteItemAsync(getManifestKey(key));
  await deleteChunks(key, manifest);
}

// One value spans several SecureStore calls, which must not interleave with another operation's.
const runSerially = createSerialRunner();

/** Keeps Firebase Auth's state in the keychain or keystore. */
export const secureStorage: SecureStorage = {
  getItem: (key) => runSerially(() => readValue(key)),
  setItem: (key, value) => runSerially(() => writeValue(key, value)),
  removeItem: (key) => runSerially(() => removeValue(key)),
};
