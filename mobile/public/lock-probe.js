// A worker that is given the name of a folder in the origin's private files, and answers whether any file in it is locked.

async function isLocked(file) {
  try {
    (await file.createSyncAccessHandle()).close();
    return false;
  } catch {
    return true;
  }
}

self.onmessage = async ({ data: name }) => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(name).catch(() => undefined);
  for await (const file of folder?.values() ?? []) if (await isLocked(file)) return self.postMessage(true);
  self.postMessage(false);
};
