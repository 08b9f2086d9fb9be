// A shared file may show a token or a balance, so it is kept only until the next launch or sign-out.
// It cannot go sooner: the app that receives it reads it after the share sheet has closed.
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

function sharedFile(name: string): File {
  folder().create({ idempotent: true });
  return new File(folder(), name.replace(/[^\w.-]/g, '-'));
}

/** Gives a library's temporary file the name that its recipient will see. Returns its address. */
export async function keepForSharing(uri: string, name: string): Promise<string> {
  const kept = sharedFile(name);
  await new File(uri).move(kept, { overwrite: true });
  return kept.uri;
}

/** Returns the file's address. */
export function writeForSharing(text: string, name: string): string {
  const file = sharedFile(name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

export function eraseSharedFiles(): void {
  if (folder().exists) folder().delete();
}
