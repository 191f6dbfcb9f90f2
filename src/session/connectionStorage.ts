import * as z from 'zod';
import {
  connectionSchema,
  credentialsSchema,
  type Connection,
  type Credentials,
} from '@/model/connection/connection';
import type { KeyValueStore, Services } from '@/services/Services';
import { decodeRecord, encodeRecord } from './versionedStorage';

const CONNECTION_KEY = 'connection';
/** iOS keychain items survive an uninstall and cannot be listed, so this item lists their ids. */
const CREDENTIAL_IDS_KEY = 'connection-ids';

type Stores = Pick<Services, 'storage' | 'secureStore'>;

export interface StoredConnection {
  connection: Connection;
  /** Null when the keychain no longer has them, as after a restore to another phone. */
  credentials: Credentials | null;
}

function getCredentialsKey(connectionId: string): string {
  return `credentials.${connectionId}`;
}

async function loadCredentialIds(secureStore: KeyValueStore): Promise<string[]> {
  const text = await secureStore.getItem(CREDENTIAL_IDS_KEY);
  return text === null ? [] : (decodeRecord(text, z.array(z.string())) ?? []);
}

async function deleteCredentials(secureStore: KeyValueStore, ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => secureStore.removeItem(getCredentialsKey(id))));
}

async function loadConnectionRecord(storage: KeyValueStore): Promise<Connection | null> {
  const text = await storage.getItem(CONNECTION_KEY);
  if (text === null) return null;
  const connection = decodeRecord(text, connectionSchema);
  if (!connection) throw new Error(`Invalid record under storage key "${CONNECTION_KEY}".`);
  return connection;
}

/** Deletes the credentials of every connection but `retainedId`. */
export async function deleteOrphanedCredentials(
  secureStore: KeyValueStore,
  retainedId?: string,
): Promise<void> {
  const orphanedIds = (await loadCredentialIds(secureStore)).filter((id) => id !== retainedId);
  if (orphanedIds.length === 0) return;
  await deleteCredentials(secureStore, orphanedIds);
  if (retainedId) await secureStore.setItem(CREDENTIAL_IDS_KEY, encodeRecord([retainedId]));
  else await secureStore.removeItem(CREDENTIAL_IDS_KEY);
}

/** Call it before `deleteConnection`, because it can need the connection's id. */
export async function deleteAllCredentials({ storage, secureStore }: Stores): Promise<void> {
  // Android can delete an item that it can no longer decrypt, so an unreadable list is not fatal.
  const ids = await loadCredentialIds(secureStore).catch(async (error: unknown) => {
    const connection = await loadConnectionRecord(storage);
    if (!connection) throw error;
    return [connection.id];
  });
  await deleteCredentials(secureStore, ids);
  await secureStore.removeItem(CREDENTIAL_IDS_KEY);
}

/** Rejects when a store cannot be read, or when the stored connection is invalid. */
export async function loadConnection(stores: Stores): Promise<StoredConnection | null> {
  const connection = await loadConnectionRecord(stores.storage);
  if (!connection) return null;
  const text = await stores.secureStore.getItem(getCredentialsKey(connection.id));
  return { connection, credentials: text === null ? null : decodeRecord(text, credentialsSchema) };
}

/** Writes the connection last, so that a failure leaves the previous connection usable. */
export async function saveConnection(
  { storage, secureStore }: Stores,
  connection: Connection,
  credentials: Credentials,
): Promise<void> {
  const ids = new Set([...(await loadCredentialIds(secureStore)), connection.id]);
  await secureStore.setItem(CREDENTIAL_IDS_KEY, encodeRecord([...ids]));
  await secureStore.setItem(getCredentialsKey(connection.id), encodeRecord(credentials));
  await storage.setItem(CONNECTION_KEY, encodeRecord(connection));
}

export function deleteConnection(storage: KeyValueStore): Promise<void> {
  return storage.removeItem(CONNECTION_KEY);
}
