import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage, StoragePath } from '../interfaces/file-storage';

function getUri(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function prepareDestination(path: StoragePath): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function importFile(sourceUri: string, path: StoragePath): Promise<void> {
  await new File(sourceUri).move(prepareDestination(path));
}

export const fileStorage: FileStorage = {
  getUri,
  importFile,
  moveFile: (sourcePath, destinationPath) => importFile(getUri(sourcePath), destinationPath),
  async writeText(path, text) {
    prepareDestination(path).write(text);
  },
  readText: (path) => new File(getUri(path)).text(),
  readBase64: (path) => new File(getUri(path)).base64(),
  async readLastBytes(path, byteCount) {
    const file = new File(getUri(path));
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = Math.max(0, file.size - byteCount);
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  async findDigest(path) {
    const file = new File(getUri(path));
    if (!file.exists) return null;
    const { size, md5 } = file;
    if (md5 === null) throw new Error(`File is unreadable: path=${path}`);
    return { sizeBytes: size, md5 };
  },
  async getDirectorySize(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  async listFileNames(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    if (directory.exists) directory.delete();
  },
  async deleteFile(path) {
    const file = new File(getUri(path));
    if (file.exists) file.delete();
  },
};
