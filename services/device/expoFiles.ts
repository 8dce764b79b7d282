import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files } from './ports';

export const fileAt = (path: string): File => new File(Paths.document, path);

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFiles: Files = {
  adopt: async (sourceUri, path) => new File(sourceUri).move(withFolder(fileAt(path))),

  async append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  move: async (from, to) => fileAt(from).move(withFolder(fileAt(to)), { overwrite: true }),

  async remove(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
    else if (fileAt(path).exists) fileAt(path).delete();
  },

  size: async (path) => (fileAt(path).exists ? fileAt(path).size : null),

  async head(path, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  sha256: async (path) => digest(CryptoDigestAlgorithm.SHA256, await fileAt(path).bytes()),

  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  uri: async (path) => fileAt(path).uri,

  // React Native's FormData takes this shape in place of a Blob, and streams the file natively.
  formPart: async (path, type) => ({ uri: fileAt(path).uri, name: 'file', type }) as unknown as Blob,
};
