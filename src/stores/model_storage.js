import {applySnapshot, getEnv, getSnapshot} from 'mobx-state-tree';

/** An absent or unreadable value of `key` gives `model` its defaults. */
export async function loadModel(model, key) {
  const {storage} = getEnv(model);
  try {
    applySnapshot(model, JSON.parse(await storage.getItem(key)) ?? {});
  } catch {
    applySnapshot(model, {});
  }
}

/** Resolves to whether the properties of `model` were stored. */
export async function saveModel(model, key) {
  const {storage} = getEnv(model);
  try {
    await storage.setItem(key, JSON.stringify(getSnapshot(model)));
    return true;
  } catch {
    return false;
  }
}
