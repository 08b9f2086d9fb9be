// A shared receipt may show a token, so its file is kept only until the next launch or sign-out.
// It cannot go sooner: the app that receives it reads it after the share sheet has closed.
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

/** Gives a library's temporary file the name that its recipient will see. Returns its address. */
export async function keepForSharing(uri: string, name: string): Promise<string> {
  folder().create({ idempotent: true });
  const kept = new File(folder(), name.replace(/[^\w.-]/g, '-'));
  await new File(uri).move(kept, { overwrite: true });
  return kept.uri;
}

export function eraseSharedFiles(): void {
  if (folder().exists) folder().delete();
}
